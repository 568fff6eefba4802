import type { ClockTime, Instant, LocalDate } from '../time';

export const STRENGTH_UNITS = ['mg', 'mcg', 'mL', 'IU', 'patch', 'tablet', 'other'] as const;
export type StrengthUnit = (typeof STRENGTH_UNITS)[number];

/** What dose amount and stock are counted in. */
export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'injection',
  'patch',
  'mL',
  'pump',
  'sachet',
  'drop',
  'puff',
  'unit',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

/** The forms the editor offers. A backup may name any other. */
export const FORMS = [
  'tablet',
  'capsule',
  'injection',
  'patch',
  'gel',
  'liquid',
  'drops',
  'inhaler',
  'other',
] as const;
export type Form = (typeof FORMS)[number];

export const USUAL_DOSE_UNIT: Record<Form, DoseUnit | null> = {
  tablet: 'tablet',
  capsule: 'capsule',
  injection: 'injection',
  patch: 'patch',
  gel: 'pump',
  liquid: 'mL',
  drops: 'drop',
  inhaler: 'puff',
  other: null,
};

export function knownForm(form: string): Form | undefined {
  return FORMS.find((known) => known === form);
}

export const SCHEDULE_TYPES = ['dailyTimes', 'everyNDays', 'everyNHours', 'weekly', 'cycle'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export interface Schedule {
  scheduleType: ScheduleType;
  /** In order, with no repeats. */
  times: ClockTime[];
  intervalDays: number | null;
  intervalHours: number | null;
  /** ISO: 1 is Monday. */
  weekdays: number[] | null;
  cycleOnDays: number | null;
  cycleOffDays: number | null;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** The instant that `everyNHours` counts from. */
  anchorAt: Instant | null;
}

/** What a person enters. */
export interface MedicationInput extends Omit<Schedule, 'anchorAt'> {
  name: string;
  strength: number | null;
  unit: StrengthUnit;
  form: string;
  doseAmount: number;
  doseUnit: DoseUnit | null;
  /** Null is untracked. */
  stock: number | null;
  refillThreshold: number | null;
  remindersOn: boolean;
  notes: string;
  externalDrugId: string | null;
}

export interface Medication extends MedicationInput, Schedule {
  id: string;
  /** When this phone began to follow the present schedule. */
  scheduledSince: Instant;
  /** The doses of days before this one have all been stored. */
  openFrom: LocalDate;
  stockUpdatedAt: Instant;
  deletedAt: Instant | null;
  createdAt: Instant;
  /** Moved by an edit or a delete, not by a change of stock. */
  updatedAt: Instant;
}
