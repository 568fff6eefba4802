import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunks } from '../core/lists';
import type { Db } from './database';

const BATCH = 500;

/** Inserts rows, or overwrites those whose primary key is already there. */
export async function saveRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.values(getTableColumns(table));
  const target = columns.filter((column) => column.primary);
  const set = Object.fromEntries(
    columns
      .filter((column) => !column.primary)
      .map(({ name }) => [name, sql`excluded.${sql.identifier(name)}`]),
  );
  for (const batch of chunks(rows, BATCH)) {
    await db.insert<SQLiteTable>(table).values(batch).onConflictDoUpdate({ target, set });
  }
}
