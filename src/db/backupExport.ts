import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_VERSION, RECORDS_PER_STEP, type Progress, type Records } from '../core/backup/backup';
import type { Instant } from '../core/time';
import type { Db } from './database';
import { deletedSessions, doses, medications, sessions } from './schema';

const LISTS: Record<keyof Records, SQLiteTable> = {
  medications,
  doseEvents: doses,
  sessions,
  deletedSessions,
};
const NAMES_AN_INSTANT = /(At|Since|From|Until|Start)$/;

function fileValue(column: SQLiteColumn): SQL {
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  if (column.dataType === 'json') return sql`json(${column})`;
  // SQLite's JSON keeps 15 digits, too few for a third of a tablet. `quote` keeps them all.
  if (column.columnType === 'SQLiteReal') return sql`json(nullif(quote(${column}), 'NULL'))`;
  if (column.dataType === 'number' && NAMES_AN_INSTANT.test(column.name))
    return sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`;
  return sql`${column}`;
}

/** SQLite writes the JSON itself, which keeps years of rows off the thread that draws the screen. */
async function nextLines(
  db: Db,
  table: SQLiteTable,
  afterRow: number,
): Promise<[string, number, number] | undefined> {
  const fields = Object.values(getTableColumns(table))
    .filter((column) => column !== medications.openFrom)
    .map((column) => sql`${column.name}, ${fileValue(column)}`);
  const [page] = await db.values<[string, number, number]>(sql`
    select group_concat(line, ',' || char(10)), count(*), max(place) from (
      select json_object(${sql.join(fields, sql`, `)}) as line, rowid as place from ${table}
      where rowid > ${afterRow} order by rowid limit ${RECORDS_PER_STEP})
    having count(*) > 0`);
  return page;
}

/** The text of a backup file, with one record on each line. */
export async function backupText(db: Db, profile: object, now: Instant, progress: Progress): Promise<string> {
  let total = 0;
  for (const table of Object.values(LISTS)) {
    const [row] = await db.select({ count: sql<number>`count(*)` }).from(table);
    total += row?.count ?? 0;
  }

  const parts = [
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":"${new Date(now).toISOString()}"`,
    `"profile":${JSON.stringify(profile)}`,
  ];
  let done = 0;
  for (const [name, table] of Object.entries(LISTS)) {
    const pages: string[] = [];
    let page = await nextLines(db, table, 0);
    while (page) {
      const [lines, count, lastRow] = page;
      pages.push(lines);
      done += count;
      await progress(done / total);
      page = await nextLines(db, table, lastRow);
    }
    parts.push(`"${name}":[\n${pages.join(',\n')}\n]`);
  }
  return `{\n${parts.join(',\n')}\n}\n`;
}
