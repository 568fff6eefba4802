import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunks } from '../core/lists';
import type { Db } from './database';

const BATCH = 4000;

/**
 * Inserts rows, or overwrites those whose primary key is already there. A batch travels as one JSON value,
 * which costs far less to build and to hand to SQLite than a parameter for each cell.
 */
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
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  const cellsOf = (row: Record<string, unknown>): unknown[] =>
    columns.map((column) => {
      const value = row[column.name] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });

  for (const batch of chunks(rows, BATCH)) {
    // Without a "where", SQLite reads "on conflict" as part of a join.
    const select = sql`select ${cells} from json_each(${JSON.stringify(batch.map(cellsOf))}) where true`;
    await db.insert<SQLiteTable>(table).select(select).onConflictDoUpdate({ target, set });
  }
}
