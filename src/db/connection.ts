export type SqlValue = string | number | null;

/** One open SQLite database. Callers run one statement at a time. */
export interface SqlConnection {
  /** Runs statements that take no values and return no rows. */
  script(sql: string): Promise<void>;
  /** Runs one statement and gives its rows as arrays. */
  query(sql: string, values: SqlValue[]): Promise<unknown[][]>;
}
