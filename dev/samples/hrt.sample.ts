import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';

export default {
  label: 'HRT',
  mode: 'hrt',
  fill: (db, moment) =>
    addMedicationHistory(db, moment, 148, [
      {
        name: 'Estradiol',
        strength: 100,
        unit: 'mcg',
        form: 'patch',
        doseUnit: 'patch',
        scheduleType: 'weekly',
        weekdays: [3, 7],
        times: ['09:00'],
        stock: 11,
        refillThreshold: 4,
      },
      {
        name: 'Progesterone',
        strength: 100,
        form: 'capsule',
        doseUnit: 'capsule',
        scheduleType: 'cycle',
        cycleOnDays: 21,
        cycleOffDays: 7,
        times: ['22:00'],
        stock: 34,
        refillThreshold: 10,
      },
      {
        name: 'Triptorelin',
        strength: 11.25,
        form: 'injection',
        doseUnit: 'injection',
        scheduleType: 'everyNDays',
        intervalDays: 84,
        times: ['10:00'],
        notes: 'Given at the clinic',
      },
      { name: 'Vitamin D3', strength: 1000, unit: 'IU', stock: 52, refillThreshold: 10 },
    ]),
} satisfies Sample;
