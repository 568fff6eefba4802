import { FIFTEEN_A_DAY } from './fifteenADay';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';

export default {
  label: '15 doses a day, ten years',
  mode: 'regular',
  fill: (db, moment) => addMedicationHistory(db, moment, 3667, FIFTEEN_A_DAY),
} satisfies Sample;
