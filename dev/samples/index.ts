import { eraseRecords } from '../../src/db/erase';
import type { Runtime } from '../../src/runtime';
import { catchUp } from '../../src/runtime/catchUp';
import type { Sample } from './sample';

const files = require.context('.', false, /\.sample\.ts$/);

export function samples(): Map<string, Sample> {
  return new Map(
    files.keys().map((key) => [key.slice(2, -'.sample.ts'.length), files<{ default: Sample }>(key).default]),
  );
}

/** Replaces every record with a sample's, and skips onboarding. */
export async function loadSample(runtime: Runtime, name: string): Promise<void> {
  const sample = samples().get(name);
  if (!sample) throw new Error(`No sample named ${name}`);
  const { notifications, clock } = runtime.services;
  await notifications.requestPermission();
  await runtime.write(async (db, moment) => {
    await eraseRecords(db);
    await sample.fill(db, moment);
    await catchUp(db, moment);
  });
  await runtime.changeSettings({ mode: sample.mode, onboarded: true, disclaimerAcceptedAt: clock.now() });
  await runtime.refresh();
}
