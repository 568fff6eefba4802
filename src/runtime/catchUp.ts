import type { Moment } from '../core/time';
import type { Db } from '../db/database';
import { updateDoses } from '../db/doseUpkeep';
import { currentMedications } from '../db/medications';
import { updateUnloggedSessions } from '../db/plannedSessions';

/** Updates doses and sessions for the time and time zone of `moment`. Returns true when any row changed. */
export async function catchUp(db: Db, moment: Moment): Promise<boolean> {
  const dosesChanged = await updateDoses(db, await currentMedications(db), moment);
  const sessionsChanged = await updateUnloggedSessions(db, moment);
  return dosesChanged || sessionsChanged;
}
