import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Storage } from './storage';

const DATABASE_FILE = 'tidekeep.db';
const SETTINGS_KEY = 'tidekeep.settings';

export const phoneStorage: Storage = {
  async connect() {
    const database = await openDatabaseAsync(DATABASE_FILE);
    return {
      script: (sql) => database.execAsync(sql),
      async query(sql, values) {
        const statement = await database.prepareAsync(sql);
        try {
          return await (await statement.executeForRawResultAsync(values)).getAllAsync();
        } finally {
          // After a failed statement this rejects too, and would hide the real error.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
    };
  },
  readSettings: () => AsyncStorage.getItem(SETTINGS_KEY),
  writeSettings: (json) => AsyncStorage.setItem(SETTINGS_KEY, json),
};
