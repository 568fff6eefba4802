import { eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Medication } from '../core/medications/medication';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { medications } from './schema';

/** Those not deleted, by name. */
export function currentMedications(db: Db): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .where(isNull(medications.deletedAt))
    .orderBy(sql`${medications.name} collate nocase`);
}

export function medicationsById(db: Db, ids: string[]): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .where(inArray(medications.id, [...new Set(ids)]));
}

export async function findMedication(db: Db, id: string): Promise<Medication | null> {
  const [medication] = await db.select().from(medications).where(eq(medications.id, id));
  return medication ?? null;
}

export function saveMedications(db: Db, rows: readonly Medication[]): Promise<void> {
  return saveRows(db, medications, rows);
}
