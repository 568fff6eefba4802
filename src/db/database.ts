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

async function prepare(connection: SqlConnection): Promise<Db> {
  await connection.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(connection);

  return drizzle(async (sql, values, method) => {
    if (method !== 'run' || values.length > 0) return { rows: await connection.query(sql, values) };
    await connection.script(sql);
    return { rows: [] };
  });
}

/** Work can be queued at once. If the database will not open, all of it fails with that error. */
export function openDatabase(connection: Promise<SqlConnection>): Database {
  const enqueue = createQueue();
  const opened = enqueue(() => connection.then(prepare));
  return {
    read: (work) => enqueue(async () => work(await opened)),
    transact: (work) => enqueue(async () => (await opened).transaction(work)),
  };
}
