import { reconcileDoses, reconcileFrom } from '../core/doses/reconcile';
import { groupBy } from '../core/lists';
import type { Medication } from '../core/medications/medication';
import type { Moment } from '../core/time';
import type { Db } from './database';
import { openDoses, removeDoses, saveDoses } from './doses';
import { saveMedications } from './medications';

/** Brings these medications' stored doses up to the moment. True when any changed. */
export async function updateDoses(
  db: Db,
  medications: readonly Medication[],
  moment: Moment,
): Promise<boolean> {
  const { today } = moment;
  const [from] = medications.map((medication) => reconcileFrom(medication, moment)).sort();
  if (!from) return false;

  const stored = groupBy(
    await openDoses(
      db,
      medications.map(({ id }) => id),
      from,
    ),
    (dose) => dose.medicationId,
  );
  const changes = medications.map((medication) =>
    reconcileDoses(medication, stored.get(medication.id) ?? [], moment),
  );
  const remove = changes.flatMap((change) => change.remove);
  const save = changes.flatMap((change) => change.save);
  await removeDoses(db, remove);
  await saveDoses(db, save);
  await saveMedications(
    db,
    medications
      .filter(({ openFrom }) => openFrom !== today)
      .map((medication) => ({ ...medication, openFrom: today })),
  );
  return remove.length + save.length > 0;
}
