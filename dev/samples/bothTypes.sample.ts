import { DAY } from '../../src/core/time';
import { saveSessions } from '../../src/db/sessions';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';
import { exchangeHistory, hemoHistory } from './sessionHistory';

const DAYS = 184;
const STRENGTHS = {
  Allopurinol: 100,
  Amlodipine: 10,
  Aspirin: 81,
  Atorvastatin: 20,
  Carvedilol: 12.5,
  Cinacalcet: 30,
  'Folic acid': 5,
  Furosemide: 80,
  Gabapentin: 100,
  Linagliptin: 5,
  Pantoprazole: 40,
  Sevelamer: 800,
};

/** The fullest report: a change of treatment within the period, and twelve medications. */
export default {
  label: 'From peritoneal to hemodialysis',
  mode: 'kidney',
  async fill(db, moment) {
    const change = moment.now - 45 * DAY;
    await saveSessions(db, [
      ...exchangeHistory(moment, DAYS).filter((session) => session.scheduledStart < change),
      ...hemoHistory(moment, DAYS).filter((session) => session.scheduledStart > change),
    ]);
    const medications = Object.entries(STRENGTHS).map(([name, strength]) => ({ name, strength }));
    await addMedicationHistory(db, moment, 14, medications);
  },
} satisfies Sample;
