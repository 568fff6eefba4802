import type { ParseKeys } from 'i18next';
import { BACKUP_VERSION, MAX_BACKUP_MB, MAX_CURRENT_MEDICATIONS } from '../../core/backup/backup';
import { BackupRefused, type BadField } from '../../core/backup/refusal';
import { dateAt, isLocalDate } from '../../core/time';
import { problemText } from '../../i18n/problems';
import type { Wording } from '../../i18n/wording';

export interface RefusalText {
  /** The record and field at fault, when there is one. */
  where?: string;
  cause: string;
}

const LONGEST_QUOTE = 60;

/** Fields by the label that the app shows for them. Any other goes by its name in the file. */
const LABELS: [ParseKeys, ...string[]][] = [
  ['editor.name', 'name'],
  ['editor.strength', 'strength'],
  ['editor.unit', 'unit', 'doseUnit'],
  ['editor.form', 'form'],
  ['editor.doseAmount', 'doseAmount', 'amount'],
  ['editor.repeats', 'scheduleType'],
  ['editor.time', 'times', 'slot', 'scheduledAt', 'scheduledStart'],
  ['editor.intervalDays', 'intervalDays'],
  ['editor.intervalHours', 'intervalHours'],
  ['editor.weekdays', 'weekdays'],
  ['editor.daysOn', 'cycleOnDays'],
  ['editor.daysOff', 'cycleOffDays'],
  ['editor.startDate', 'startDate'],
  ['editor.endDate', 'endDate'],
  ['editor.stock', 'stock'],
  ['editor.threshold', 'refillThreshold'],
  ['editor.reminders', 'remindersOn', 'reminderOn', 'reminderLeadMin'],
  ['editor.medicine', 'medicationId'],
  ['common.notes', 'notes'],
  ['history.status', 'status'],
  ['history.timeTaken', 'takenAt'],
  ['settings.mode', 'mode'],
  ['settings.language', 'language'],
  ['backup.field.duration', 'durationMin'],
  ['backup.field.pressure', 'bpPreSys', 'bpPreDia', 'bpPostSys', 'bpPostDia'],
  ['backup.field.weight', 'weightPreKg', 'weightPostKg', 'targetWeightKg'],
  ['backup.field.fluid', 'fluidRemovedMl', 'fillMl', 'drainMl'],
  ['backup.field.wellness', 'wellness'],
];

const shortened = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

function recordText(
  { list, number, name }: NonNullable<BadField['record']>,
  zone: string,
  { t, format }: Wording,
): string {
  const first = t(`backup.record.${list}`, { number });
  if (!name) return first;
  const at = Date.parse(name);
  const dated = list !== 'medications' && isLocalDate(name.slice(0, 10)) && !Number.isNaN(at);
  return t('common.pair', { first, second: dated ? format.date(dateAt(at, zone)) : shortened(name) });
}

function fieldText(field: string, value: unknown, { t }: Wording): string {
  const label = LABELS.find(([, ...fields]) => fields.includes(field))?.[0];
  const name = label ? t('backup.namedField', { label: t(label), field }) : field;
  if (value === undefined || value === null) return name;
  return t('backup.fieldValue', { name, value: shortened(JSON.stringify(value)) });
}

function faultText({ fault, value }: BadField, wording: Wording): string {
  const { t } = wording;
  if (typeof fault === 'string') return t(`backup.fault.${fault}`);
  if (fault.code === 'custom') {
    const { key, values } = fault.params ?? {};
    if (key === 'problems.range') return t('backup.fault.range', { min: values.min, max: values.max });
    if (key === 'problems.noSuchDate') return t('backup.fault.date', { example: '2027-01-31' });
    return problemText(fault, wording);
  }
  const missing = value === undefined || value === null || fault.code === 'too_small';
  return t(missing ? 'backup.fault.missing' : 'backup.fault.unknownValue');
}

export function refusalText(error: unknown, zone: string, wording: Wording): RefusalText {
  const { t } = wording;
  if (!(error instanceof BackupRefused)) return { cause: t('backup.refused.unreadable') };
  const { refusal } = error;
  switch (refusal.cause) {
    case 'badField': {
      const { record, field, value } = refusal;
      const lines = [record && recordText(record, zone, wording), field && fieldText(field, value, wording)];
      return { where: lines.filter(Boolean).join('\n'), cause: faultText(refusal, wording) };
    }
    case 'newer':
      return { cause: t('backup.refused.newer', { version: refusal.version, own: BACKUP_VERSION }) };
    case 'tooLarge':
      return { cause: t('backup.refused.tooLarge', { max: MAX_BACKUP_MB }) };
    case 'tooManyMedications':
      return { cause: t('backup.refused.tooManyMedications', { max: MAX_CURRENT_MEDICATIONS }) };
    default:
      return { cause: t(`backup.refused.${refusal.cause}`) };
  }
}
