import type { SqlConnection } from './connection';
import bundle from './migrations/migrations';

/** Applies the migrations that the database lacks, each in its own transaction. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const steps = Object.values(bundle.migrations);
  const [row] = await connection.query('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > steps.length) throw new Error(`Database version ${version} is newer than this app`);

  for (const [index, step] of steps.slice(version).entries()) {
    await connection.script('BEGIN');
    try {
      await connection.script(`${step}; PRAGMA user_version = ${version + index + 1}; COMMIT`);
    } catch (error) {
      await connection.script('ROLLBACK');
      throw error;
    }
  }
}
