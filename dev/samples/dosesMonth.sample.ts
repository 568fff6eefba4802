import { FIFTEEN_A_DAY } from './fifteenADay';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';

export default {
  label: '15 doses a day, one month',
  mode: 'regular',
  fill: (db, moment) => addMedicationHistory(db, moment, 30, FIFTEEN_A_DAY),
} satisfies Sample;
