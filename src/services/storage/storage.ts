import type { SqlConnection } from '../../db/connection';

export interface Storage {
  connect(): Promise<SqlConnection>;
  readSettings(): Promise<string | null>;
  writeSettings(json: string): Promise<void>;
}

/** The files that ship inside the app. */
export interface Assets {
  readText(asset: number): Promise<string>;
}
