import type { UseFormReturn } from 'react-hook-form';
import {
  USUAL_DOSE_UNIT,
  knownForm,
  type DoseUnit,
  type MedicationInput,
  type ScheduleType,
  type StrengthUnit,
} from '../../../core/medications/medication';
import { FIELDS_OF_TYPE, type TypeField } from '../../../core/medications/schema';
import type { LocalDate } from '../../../core/time';
import type { Reader } from '../../../design';
import { typedDate, type Format } from '../../../i18n';

/** The editor's fields, as typed. */
export interface MedicationValues {
  name: string;
  externalDrugId: string | null;
  strength: string;
  unit: StrengthUnit;
  form: string;
  doseAmount: string;
  doseUnit: DoseUnit | null;
  scheduleType: ScheduleType | null;
  times: { time: string }[];
  intervalDays: string;
  intervalHours: string;
  weekdays: number[];
  cycleOnDays: string;
  cycleOffDays: string;
  startDate: string;
  endDate: string;
  stock: string;
  refillThreshold: string;
  remindersOn: boolean;
  notes: string;
}

export type MedicationForm = UseFormReturn<MedicationValues, unknown, MedicationInput>;

export function toValues(
  known: Partial<MedicationInput>,
  today: LocalDate,
  remindByDefault: boolean,
  format: Format,
): MedicationValues {
  const typed = (value: number | null | undefined): string => format.typedNumber(value ?? null);
  const form = known.form ?? 'tablet';
  return {
    name: known.name ?? '',
    externalDrugId: known.externalDrugId ?? null,
    strength: typed(known.strength),
    unit: known.unit ?? 'mg',
    form,
    doseAmount: typed(known.doseAmount),
    doseUnit: known.doseUnit === undefined ? USUAL_DOSE_UNIT[knownForm(form) ?? 'other'] : known.doseUnit,
    // Never preselected: a weekly drug saved as daily is dangerous.
    scheduleType: known.scheduleType ?? null,
    times: (known.times?.length ? known.times : ['08:00']).map((time) => ({ time: format.time(time) })),
    intervalDays: typed(known.intervalDays),
    intervalHours: typed(known.intervalHours),
    weekdays: known.weekdays ?? [],
    cycleOnDays: typed(known.cycleOnDays),
    cycleOffDays: typed(known.cycleOffDays),
    startDate: typedDate(known.startDate ?? today, format),
    endDate: typedDate(known.endDate ?? null, format),
    stock: typed(known.stock),
    refillThreshold: typed(known.refillThreshold),
    remindersOn: known.remindersOn ?? remindByDefault,
    notes: known.notes ?? '',
  };
}

/** Reads the chosen schedule type's fields. What was typed for another type is kept in the form and ignored. */
export function readSchedule(values: MedicationValues, read: Reader): Record<string, unknown> {
  const { scheduleType } = values;
  const uses = (field: TypeField): boolean =>
    scheduleType !== null && FIELDS_OF_TYPE[scheduleType].includes(field);
  const whole = (field: Exclude<TypeField, 'weekdays'>): number | null =>
    uses(field) ? read.whole(field, values[field]) : null;
  const times = scheduleType === 'everyNHours' ? values.times.slice(0, 1) : values.times;
  return {
    scheduleType,
    times: times.map(({ time }, index) => read.time(`times.${index}.time`, time)),
    intervalDays: whole('intervalDays'),
    intervalHours: whole('intervalHours'),
    weekdays: uses('weekdays') ? values.weekdays : null,
    cycleOnDays: whole('cycleOnDays'),
    cycleOffDays: whole('cycleOffDays'),
    startDate: read.date('startDate', values.startDate),
    endDate: read.date('endDate', values.endDate),
  };
}

export function readMedication(values: MedicationValues, read: Reader): unknown {
  return {
    ...values,
    ...readSchedule(values, read),
    strength: read.number('strength', values.strength),
    doseAmount: read.number('doseAmount', values.doseAmount),
    stock: read.number('stock', values.stock),
    refillThreshold: read.number('refillThreshold', values.refillThreshold),
  };
}

export function fieldOfIssue(path: string): string {
  return path.startsWith('times.') ? `${path}.time` : path;
}
