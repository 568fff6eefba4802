import { and, between, count, desc, eq, gte, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { ADHERENCE_DAYS, adherenceOf, type Adherence, type DoseCount } from '../core/doses/adherence';
import type { Dose } from '../core/doses/dose';
import { chunks } from '../core/lists';
import type { Medication } from '../core/medications/medication';
import { lastDays, type DateRange, type LocalDate, type Moment } from '../core/time';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { doses, medications } from './schema';

// The unary plus keeps SQLite on the date index instead of walking a medication's whole history.
const ofMedications = (ids: string[]): SQL => inArray(sql`+${doses.medicationId}`, ids);

export function dosesById(db: Db, ids: readonly string[]): Promise<Dose[]> {
  return db.select().from(doses).where(inArray(doses.id, ids)).orderBy(doses.scheduledAt);
}

/** The medications' doses from a date on, and any earlier ones still pending. */
export function openDoses(db: Db, medicationIds: string[], from: LocalDate): Promise<Dose[]> {
  const mine = ofMedications(medicationIds);
  const earlier = db
    .select()
    .from(doses)
    .where(and(mine, lt(doses.localDate, from), sql`${doses.status} = 'pending'`));
  return db
    .select()
    .from(doses)
    .where(and(mine, gte(doses.localDate, from)))
    .unionAll(earlier);
}

export interface DoseEntry {
  dose: Dose;
  medication: Medication;
}

export function dosesOn(db: Db, date: LocalDate): Promise<DoseEntry[]> {
  return db
    .select({ dose: doses, medication: medications })
    .from(doses)
    .innerJoin(medications, eq(medications.id, doses.medicationId))
    .where(eq(doses.localDate, date))
    .orderBy(doses.scheduledAt, medications.name);
}

/** Newest first. */
export function pastDoses(db: Db, medicationId: string, limit: number): Promise<Dose[]> {
  return db
    .select()
    .from(doses)
    .where(and(eq(doses.medicationId, medicationId), ne(doses.status, 'pending')))
    .orderBy(desc(doses.scheduledAt))
    .limit(limit);
}

export function countDoses(db: Db, { from, to }: DateRange, medicationId?: string): Promise<DoseCount[]> {
  return db
    .select({ localDate: doses.localDate, status: doses.status, count: count() })
    .from(doses)
    .where(and(between(doses.localDate, from, to), medicationId ? ofMedications([medicationId]) : undefined))
    .groupBy(doses.localDate, doses.status);
}

export async function recentAdherence(db: Db, { today }: Moment, medicationId?: string): Promise<Adherence> {
  return adherenceOf(await countDoses(db, lastDays(today, ADHERENCE_DAYS), medicationId));
}

export function saveDoses(db: Db, rows: readonly Dose[]): Promise<void> {
  return saveRows(db, doses, rows);
}

export async function removeDoses(db: Db, rows: readonly Dose[]): Promise<void> {
  for (const ids of chunks(
    rows.map(({ id }) => id),
    500,
  ))
    await db.delete(doses).where(inArray(doses.id, ids));
}
