import { saveSessions } from '../../src/db/sessions';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';
import { exchangeHistory } from './sessionHistory';

const DAYS = 184;

export default {
  label: 'Peritoneal dialysis',
  mode: 'kidney',
  async fill(db, moment) {
    await saveSessions(db, exchangeHistory(moment, DAYS));
    await addMedicationHistory(db, moment, DAYS, [
      { name: 'Furosemide', strength: 80, stock: 52, refillThreshold: 14 },
      { name: 'Losartan', strength: 50, times: ['21:00'], stock: 33, refillThreshold: 10 },
      {
        name: 'Calcium acetate',
        strength: 667,
        times: ['13:00', '19:00'],
        stock: 74,
        refillThreshold: 20,
        notes: 'With meals',
      },
      {
        name: 'Darbepoetin alfa',
        strength: 40,
        unit: 'mcg',
        form: 'injection',
        doseUnit: 'injection',
        scheduleType: 'everyNDays',
        intervalDays: 14,
        times: ['09:00'],
        stock: 4,
        refillThreshold: 1,
      },
    ]);
  },
} satisfies Sample;
