import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { createQueue } from '../core/queue';
import type { SqlConnection } from './connection';
import { migrate } from './migrate';

export type Db = BaseSQLiteDatabase<'async', unknown>;

/** Work is queued, so nothing joins, or is lost in, another's transaction. */
export interface Database {
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(connection);

  const db = drizzle(async (sql, values, method) => {
    if (method !== 'run' || values.length > 0) return { rows: await connection.query(sql, values) };
    await connection.script(sql);
    return { rows: [] };
  });
  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(db)),
    transact: (work) => enqueue(() => db.transaction(work)),
  };
}
