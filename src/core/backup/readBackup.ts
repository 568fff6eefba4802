import type * as z from 'zod';
import type { Language } from '../languages';
import { byId, chunks, groupBy } from '../lists';
import type { Moment } from '../time';
import {
  BACKUP_VERSION,
  MAX_CURRENT_MEDICATIONS,
  RECORDS_PER_STEP,
  type Backup,
  type Progress,
  type Records,
} from './backup';
import { completeDoses, completeMedication, completeProfile, completeSession } from './complete';
import {
  fileDeletedSession,
  fileDose,
  fileMedication,
  fileOutline,
  fileSession,
  isFields,
  type Fields,
} from './fields';
import { BackupRefused, type BadField } from './refusal';

/** Separate from `readBackup`, so that `text` can be garbage-collected during validation. Throws `BackupRefused`. */
export function parseBackupJson(text: string): unknown {
  // Trimming also removes a byte-order mark.
  const json = text.trim();
  if (!json) throw new BackupRefused({ cause: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    if (!/"(exportedAt|doseEvents)"/.test(json)) throw new BackupRefused({ cause: 'foreign' });
    const count = (mark: RegExp): number => json.match(mark)?.length ?? 0;
    throw new BackupRefused({ cause: count(/{/g) > count(/}/g) ? 'cutOff' : 'damaged' });
  }
}

function ofThisVersion(file: unknown): Fields {
  if (!isFields(file) || !('exportedAt' in file || 'doseEvents' in file))
    throw new BackupRefused({ cause: 'foreign' });
  const { version } = file;
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new BackupRefused({ cause: 'newer', version });
  if (!('medications' in file || 'doseEvents' in file)) throw new BackupRefused({ cause: 'foreign' });
  return file;
}

function refusalOf(
  input: unknown,
  { issues: [fault] }: z.ZodError,
  record?: BadField['record'],
): BackupRefused {
  if (!fault) return new BackupRefused({ cause: 'damaged' });
  const names = fault.path.filter((step) => typeof step === 'string');
  const value = names.reduce((parent, name) => (isFields(parent) ? parent[name] : undefined), input);
  return new BackupRefused({ cause: 'badField', record, field: names.at(-1) ?? null, value, fault });
}

/** A record by its place in the file, with the name or date that a person knows it by. */
function recordAt(list: keyof Records, items: unknown[], index: number): BadField['record'] {
  const item = items[index];
  const name = isFields(item) ? (item.name ?? item.scheduledAt ?? item.scheduledStart) : null;
  return { list, number: index + 1, name: typeof name === 'string' ? name : null };
}

/** Checks the whole file and gives its records as this phone would store them. Throws `BackupRefused`. */
export async function readBackup(
  parsedJson: unknown,
  moment: Moment,
  language: Language,
  progress: Progress,
): Promise<Backup> {
  const file = ofThisVersion(parsedJson);
  const outline = fileOutline.safeParse(file);
  if (!outline.success) throw refusalOf(file, outline.error);
  const { version, exportedAt, profile, ...lists } = outline.data;
  const total = Object.values(lists).reduce((count, items) => count + (items?.length ?? 0), 0);
  let done = 0;

  async function checked<Item extends { id: string }>(
    list: keyof Records,
    schema: z.ZodType<Item>,
  ): Promise<Item[]> {
    const items = lists[list] ?? [];
    const read = new Map<string, Item>();
    for (const step of chunks(items, RECORDS_PER_STEP)) {
      for (const item of step) {
        const { success, data, error } = schema.safeParse(item);
        if (!success) throw refusalOf(item, error, recordAt(list, items, read.size));
        if (read.has(data.id)) {
          const record = recordAt(list, items, read.size);
          throw new BackupRefused({
            cause: 'badField',
            record,
            field: 'id',
            value: data.id,
            fault: 'repeatedId',
          });
        }
        read.set(data.id, data);
      }
      done += step.length;
      await progress(done / total);
    }
    return [...read.values()];
  }

  const medications = await checked('medications', fileMedication);
  if (medications.filter(({ deletedAt }) => deletedAt === null).length > MAX_CURRENT_MEDICATIONS)
    throw new BackupRefused({ cause: 'tooManyMedications' });

  const doses = await checked('doseEvents', fileDose);
  const known = byId(medications);
  const dosesOf = groupBy(doses, ({ medicationId }) => medicationId);
  for (const [value, [first]] of dosesOf) {
    if (known.has(value)) continue;
    const record = recordAt('doseEvents', lists.doseEvents, doses.indexOf(first));
    throw new BackupRefused({
      cause: 'badField',
      record,
      field: 'medicationId',
      value,
      fault: 'noMedication',
    });
  }

  const sessions = await checked('sessions', fileSession);
  return {
    exportedAt,
    profile: completeProfile(profile, language),
    deletedSessions: await checked('deletedSessions', fileDeletedSession),
    medications: medications.map((one) => completeMedication(one, dosesOf.get(one.id) ?? [], moment)),
    doseEvents: medications.flatMap((one) =>
      completeDoses(one, dosesOf.get(one.id) ?? [], exportedAt, moment.zone),
    ),
    sessions: sessions.map((session) => completeSession(session, exportedAt, moment.zone)),
  };
}
