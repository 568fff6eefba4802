import { inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  RECORDS_PER_STEP,
  type Backup,
  type Progress,
  type Records,
  type Tally,
} from '../core/backup/backup';
import { mergeRecords } from '../core/backup/merge';
import { chunks } from '../core/lists';
import type { Instant, Moment } from '../core/time';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { deletedSessions, doses, medications, sessions } from './schema';

export async function allRecords(db: Db): Promise<Records> {
  return {
    medications: await db.select().from(medications),
    doseEvents: await db.select().from(doses),
    sessions: await db.select().from(sessions),
    deletedSessions: await db.select().from(deletedSessions),
  };
}

export interface PhoneTally extends Tally {
  /** Records that a person changed after the given time. */
  newer: number;
}

export async function tallyPhone(db: Db, since: Instant): Promise<PhoneTally> {
  const [counts = []] = await db.values<number[]>(sql`select
    (select count(*) from medications where deletedAt is null),
    (select count(*) from doses where status <> 'pending'),
    (select count(*) from sessions),
    (select count(*) from medications where updatedAt > ${since})
      + (select count(*) from doses where updatedAt > ${since})
      + (select count(*) from sessions where updatedAt > ${since})`);
  const [medications = 0, doseEvents = 0, sessions = 0, newer = 0] = counts;
  return { medications, doseEvents, sessions, newer };
}

/** Ids are random, so with SQLite's usual 2 MB of cache an import writes each index page many times over. */
export async function widenCache(db: Db): Promise<void> {
  await db.run(sql`pragma cache_size = -48000`);
}

/** Merges a backup into what is stored, and writes only what that changes. */
export async function mergeBackup(db: Db, backup: Backup, moment: Moment, progress: Progress): Promise<void> {
  const before = await allRecords(db);
  const after = mergeRecords(before, backup, moment);
  const total = Object.values(after).flat().length;
  let done = 0;

  async function store<Table extends SQLiteTable & { id: SQLiteColumn }>(
    table: Table,
    stored: { id: string }[],
    wanted: (Table['$inferInsert'] & { id: string })[],
  ): Promise<void> {
    const kept = new Set(wanted.map(({ id }) => id));
    const gone = stored.map(({ id }) => id).filter((id) => !kept.has(id));
    for (const ids of chunks(gone, RECORDS_PER_STEP)) await db.delete(table).where(inArray(table.id, ids));

    const unchanged = new Set(stored);
    for (const step of chunks(wanted, RECORDS_PER_STEP)) {
      const changed = step.filter((row) => !unchanged.has(row));
      await saveRows(db, table, changed);
      done += step.length;
      await progress(done / total);
    }
  }

  await store(medications, before.medications, after.medications);
  await store(doses, before.doseEvents, after.doseEvents);
  await store(sessions, before.sessions, after.sessions);
  await store(deletedSessions, before.deletedSessions, after.deletedSessions);
}
