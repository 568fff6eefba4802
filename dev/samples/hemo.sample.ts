import { saveSessions } from '../../src/db/sessions';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';
import { hemoHistory } from './sessionHistory';

const DAYS = 184;

export default {
  label: 'Hemodialysis',
  mode: 'kidney',
  async fill(db, moment) {
    await saveSessions(db, hemoHistory(moment, DAYS));
    await addMedicationHistory(db, moment, DAYS, [
      {
        name: 'Sevelamer',
        strength: 800,
        times: ['08:00', '13:00', '19:00'],
        stock: 96,
        refillThreshold: 30,
        notes: 'With meals',
      },
      { name: 'Amlodipine', strength: 5, times: ['21:00'], stock: 38, refillThreshold: 10 },
      {
        name: 'Calcitriol',
        strength: 0.25,
        unit: 'mcg',
        form: 'capsule',
        doseUnit: 'capsule',
        stock: 44,
        refillThreshold: 10,
      },
      {
        name: 'Epoetin alfa',
        strength: 4000,
        unit: 'IU',
        form: 'injection',
        doseUnit: 'injection',
        scheduleType: 'weekly',
        weekdays: [1, 3, 5],
        times: ['11:00'],
        notes: 'Given at the unit',
      },
    ]);
  },
} satisfies Sample;
