import type { Moment } from '../core/time';
import type { Db } from '../db/database';
import { updateDoses } from '../db/doseUpkeep';
import { currentMedications } from '../db/medications';
import { markLapsedSessions } from '../db/plannedSessions';

/** Brings the records up to the moment: new doses, missed doses, missed sessions. True when any changed. */
export async function catchUp(db: Db, moment: Moment): Promise<boolean> {
  const dosesChanged = await updateDoses(db, await currentMedications(db), moment);
  const sessionsChanged = await markLapsedSessions(db, moment.now);
  return dosesChanged || sessionsChanged;
}
