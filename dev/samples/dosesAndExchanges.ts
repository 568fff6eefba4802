import { saveSessions } from '../../src/db/sessions';
import { FIFTEEN_A_DAY } from './fifteenADay';
import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';
import { exchangeHistory } from './sessionHistory';

/** 15 doses and 4 peritoneal exchanges on each of so many days. */
export function dosesAndExchanges(label: string, days: number): Sample {
  return {
    label,
    mode: 'kidney',
    async fill(db, moment) {
      await addMedicationHistory(db, moment, days, FIFTEEN_A_DAY);
      await saveSessions(db, exchangeHistory(moment, days));
    },
  };
}
