import { editedMedication, newMedication, type MedicationEdit } from '../core/medications/changes';
import type { Medication, MedicationInput } from '../core/medications/medication';
import { addStock } from '../core/medications/stock';
import type { Moment } from '../core/time';
import type { Db } from './database';
import { updateDoses } from './doseUpkeep';
import { findMedication, saveMedications } from './medications';

async function store(db: Db, medication: Medication, moment: Moment): Promise<void> {
  await saveMedications(db, [medication]);
  await updateDoses(db, [medication], moment);
}

async function change(
  db: Db,
  id: string,
  moment: Moment,
  changed: (saved: Medication) => Medication,
): Promise<void> {
  const saved = await findMedication(db, id);
  if (!saved) throw new Error(`No medication ${id}`);
  // The time up to now belongs to the schedule as it was.
  await updateDoses(db, [saved], moment);
  await store(db, changed({ ...saved, openFrom: moment.today }), moment);
}

export function addMedication(db: Db, id: string, input: MedicationInput, moment: Moment): Promise<void> {
  return store(db, newMedication(id, input, moment), moment);
}

export function editMedication(db: Db, id: string, edit: MedicationEdit, moment: Moment): Promise<void> {
  return change(db, id, moment, (saved) => editedMedication(saved, edit, moment));
}

export function refillMedication(db: Db, id: string, quantity: number, moment: Moment): Promise<void> {
  return change(db, id, moment, (saved) => ({
    ...saved,
    stock: addStock(saved.stock ?? 0, quantity),
    stockUpdatedAt: moment.now,
  }));
}

/** Its pending doses go and its logs stay. */
export function deleteMedication(db: Db, id: string, moment: Moment): Promise<void> {
  return change(db, id, moment, (saved) => ({ ...saved, deletedAt: moment.now, updatedAt: moment.now }));
}
