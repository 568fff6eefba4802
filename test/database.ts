import Sqlite from 'better-sqlite3';

/** Real SQLite in memory, empty or from a file's bytes. `beforeQuery` can watch or fail each statement. */
export function testConnection(bytes?: Buffer) {
  const sqlite = new Sqlite(bytes ?? ':memory:');
  const connection = {
    sqlite,
    beforeQuery: (_sql) => {},
    async script(sql) {
      connection.beforeQuery(sql);
      sqlite.exec(sql);
    },
    async query(sql, values) {
      connection.beforeQuery(sql);
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(values);
      statement.run(values);
      return [];
    },
  };
  return connection;
}
