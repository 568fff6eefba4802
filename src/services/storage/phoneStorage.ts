import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from '../../db/connection';
import type { Storage } from './storage';

const DATABASE_FILE = 'tidekeep.db';
const SETTINGS_KEY = 'tidekeep.settings';
const KEPT_STATEMENTS = 50;

/** Keeps the latest statements prepared, which saves two of a query's five trips to SQLite's thread. */
function connectionTo(database: SQLiteDatabase): SqlConnection {
  const prepared = new Map<string, SQLiteStatement>();

  async function release(sql: string): Promise<void> {
    // After a failed statement this rejects too, and would hide the real error.
    await prepared
      .get(sql)
      ?.finalizeAsync()
      .catch(() => undefined);
    prepared.delete(sql);
  }

  return {
    script: (sql) => database.execAsync(sql),
    async query(sql, values) {
      const [oldest] = prepared.keys();
      if (oldest && prepared.size > KEPT_STATEMENTS) await release(oldest);
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        return await (await statement.executeForRawResultAsync(values)).getAllAsync();
      } catch (error) {
        await release(sql);
        throw error;
      }
    },
  };
}

export const phoneStorage: Storage = {
  // On Android a shared connection closes when the handle of an earlier, failed start is collected.
  connect: () => openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }).then(connectionTo),
  readSettings: () => AsyncStorage.getItem(SETTINGS_KEY),
  writeSettings: (json) => AsyncStorage.setItem(SETTINGS_KEY, json),
};
