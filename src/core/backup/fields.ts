import * as z from 'zod';
import { checkPressures, sessionFields } from '../dialysis/schema';
import { NO_MEASUREMENTS, SESSION_SOURCES, SESSION_STATUSES } from '../dialysis/session';
import { DOSE_STATUSES } from '../doses/dose';
import { DOSE_UNITS } from '../medications/medication';
import { FIELDS_OF_TYPE, checkSchedule, inOrder, medicationFields } from '../medications/schema';
import { MAX_QUANTITY } from '../medications/stock';
import { APPEARANCES, MODES } from '../settings';
import { DAY, SUPPORTED_DATES } from '../time';
import { between, clockTime, localDate, problem } from '../validation';
import { BACKUP_VERSION } from './backup';

export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// A supported local date can lie outside the range in UTC.
const EARLIEST = Date.parse(SUPPORTED_DATES.from) - DAY;
const LATEST = Date.parse(SUPPORTED_DATES.to) + 2 * DAY;
// Refills add up to more than the editor takes at once.
const MAX_STOCK = 1000 * MAX_QUANTITY;

const ISO_INSTANT = z.regexes.datetime({ offset: true });

function isInstant(text: string): boolean {
  const at = Date.parse(text);
  return at >= EARLIEST && at <= LATEST && ISO_INSTANT.test(text);
}

/** Other programs write a space for the "T", or an offset with no colon. */
const strictIso = (text: string): string => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const instant = z
  .string()
  .overwrite(strictIso)
  .refine(isInstant, problem('backup.fault.instant'))
  .transform(Date.parse);
const id = z.string().regex(/^[!-~]{1,200}$/);

/** An optional field may be absent or null. */
function withDefaults(defaults: Fields): (record: unknown) => unknown {
  const entries = Object.entries(defaults);
  return (record) => {
    if (!isFields(record)) return record;
    const filled = { ...record };
    for (const [field, value] of entries) filled[field] ??= value;
    return filled;
  };
}

/** Clears the fields of other schedule types, whatever they hold. An hourly schedule uses its first time. */
function ownSchedule(record: unknown): unknown {
  if (!isFields(record)) return record;
  const { scheduleType, times } = record;
  const own = { ...record };
  for (const [type, fields] of Object.entries(FIELDS_OF_TYPE)) {
    for (const field of fields) own[field] = type === scheduleType ? (record[field] ?? null) : null;
  }
  if (scheduleType === 'everyNHours' && Array.isArray(times)) own.times = times.slice(0, 1);
  return own;
}

const withMedicationDefaults = withDefaults({
  strength: null,
  doseUnit: null,
  endDate: null,
  stock: null,
  refillThreshold: null,
  externalDrugId: null,
  deletedAt: null,
  notes: '',
});

export const fileMedication = z.preprocess(
  (record) => ownSchedule(withMedicationDefaults(record)),
  medicationFields
    .extend({
      id,
      stock: between(0, MAX_STOCK).nullable(),
      deletedAt: instant.nullable(),
      createdAt: instant,
      updatedAt: instant,
      anchorAt: instant.nullish(),
      scheduledSince: instant.nullish(),
      stockUpdatedAt: instant.nullish(),
    })
    .superRefine(checkSchedule)
    .transform(inOrder),
);
export type FileMedication = z.output<typeof fileMedication>;

export const fileDose = z.object({
  id,
  medicationId: id,
  scheduledAt: instant,
  status: z.enum(DOSE_STATUSES),
  takenAt: instant.nullish(),
  amount: between(0, MAX_QUANTITY),
  localDate: localDate.nullish(),
  slot: clockTime.nullish(),
  notLogged: z.boolean().nullish(),
  doseUnit: z.enum(DOSE_UNITS).nullish(),
  stockTaken: between(0, MAX_QUANTITY).nullish(),
  graceFrom: instant.nullish(),
  snoozedUntil: instant.nullish(),
  dismissed: z.boolean().nullish(),
  updatedAt: instant.nullish(),
});
export type FileDose = z.output<typeof fileDose>;

export const fileSession = z.preprocess(
  withDefaults({ ...NO_MEASUREMENTS, notes: '', seriesId: null }),
  sessionFields
    .extend({
      id,
      scheduledStart: instant,
      timeZone: z.string().nullish(),
      status: z.enum(SESSION_STATUSES),
      source: z.enum(SESSION_SOURCES),
      seriesId: id.nullable(),
      notLogged: z.boolean().nullish(),
      updatedAt: instant.nullish(),
    })
    .superRefine(checkPressures),
);
export type FileSession = z.output<typeof fileSession>;

export const fileDeletedSession = z.object({ id, deletedAt: instant });

const list = z.array(z.unknown());

export const fileOutline = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  profile: z.object({
    mode: z.enum(MODES),
    language: z.string(),
    appearance: z.enum(APPEARANCES).nullish(),
    remindByDefault: z.boolean().nullish(),
    sessionLeadMin: sessionFields.shape.reminderLeadMin.nullish(),
    showNames: z.boolean().nullish(),
  }),
  medications: list,
  doseEvents: list,
  sessions: list,
  deletedSessions: list.nullish(),
});
export type FileProfile = z.output<typeof fileOutline>['profile'];
