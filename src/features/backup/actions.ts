import { MAX_BACKUP_MB, type Backup, type Profile, type Progress } from '../../core/backup/backup';
import { parseBackupJson, readBackup } from '../../core/backup/readBackup';
import { BackupRefused } from '../../core/backup/refusal';
import type { Settings } from '../../core/settings';
import { backupText } from '../../db/backupExport';
import { mergeBackup, widenCache } from '../../db/backupImport';
import { eraseRecords, eraseTables } from '../../db/erase';
import type { Runtime } from '../../runtime';
import { catchUp } from '../../runtime/catchUp';
import { firstSettings } from '../../runtime/preferences';
import type { PickedFile } from '../../services/files/files';

export type ImportWay = 'replace' | 'merge';

function profileOf(settings: Settings): Profile {
  const { mode, language, appearance, remindByDefault, sessionLeadMin, showNames } = settings;
  return { mode, language, appearance, remindByDefault, sessionLeadMin, showNames };
}

export async function exportBackup(runtime: Runtime, progress: Progress): Promise<void> {
  const { files, notifications } = runtime.services;
  const settings = runtime.settings.get();
  const accepted = settings.disclaimerAcceptedAt;
  const profile = {
    ...profileOf(settings),
    disclaimerAcceptedAt: accepted === null ? null : new Date(accepted).toISOString(),
    notificationsAllowed: (await notifications.permission()) === 'granted',
  };
  const { text, now, today } = await runtime.read(async (db, moment) => ({
    ...moment,
    text: await backupText(db, profile, moment.now, progress),
  }));
  await files.share(`tidekeep-backup-${today}.json`, text);
  await runtime.changeSettings({ lastExportAt: now });
}

/** Reads and checks a file, and changes nothing. Throws `BackupRefused`. */
export async function openBackup(runtime: Runtime, file: PickedFile, progress: Progress): Promise<Backup> {
  try {
    if (file.bytes > MAX_BACKUP_MB * 1_000_000) throw new BackupRefused({ cause: 'tooLarge' });
    const parsedJson = await file.text().then(parseBackupJson);
    return await readBackup(parsedJson, runtime.moment.get(), runtime.settings.get().language, progress);
  } finally {
    file.discard();
  }
}

/** All or nothing. Replace also takes the file's settings; Merge keeps the phone's. */
export async function importBackup(
  runtime: Runtime,
  backup: Backup,
  way: ImportWay,
  progress: Progress,
): Promise<void> {
  const before = runtime.settings.get();
  try {
    await runtime.write(async (db, moment) => {
      await widenCache(db);
      await (way === 'replace' ? eraseRecords(db) : catchUp(db, moment));
      await mergeBackup(db, backup, moment, progress);
      await catchUp(db, moment);
      if (way === 'replace')
        await runtime.changeSettings({ ...backup.profile, lastExportAt: backup.exportedAt });
    });
  } catch (error) {
    if (runtime.settings.get() !== before) await runtime.changeSettings(before);
    throw error;
  }
}

/** The settings go last, so that after a failure the person is still on the screen that tries again. */
export async function eraseEverything(runtime: Runtime): Promise<void> {
  const { services } = runtime;
  await runtime.write(eraseTables);
  await runtime.reminders.settled();
  await services.scheduler.cancelAll();
  await services.files.clearCache();
  runtime.opened.set(null);
  await runtime.changeSettings(firstSettings(services));
  runtime.queries.clear();
}
