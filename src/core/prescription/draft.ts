import { range } from '../lists';
import { type MedicationInput, USUAL_DOSE_UNIT } from '../medications/medication';
import { addDays, type ClockTime, type LocalDate, timeOfMinutes } from '../time';
import type { DayPart, DayPlan, ReadDrug, ReadSchedule } from './types';

export const READ_FIELDS = [
  'name',
  'strength',
  'printedStrength',
  'form',
  'dose',
  'schedule',
  'courseDays',
] as const;
export type ReadField = (typeof READ_FIELDS)[number];

type Draft = Partial<MedicationInput>;

const USUAL_TIME: Record<DayPart, ClockTime> = {
  morning: '08:00',
  noon: '12:00',
  afternoon: '16:00',
  evening: '19:00',
  bedtime: '22:00',
};
const FIRST_HOUR = 8;
const WAKING_HOURS = 12;

/** Printed times, else the usual time of each part of the day, else whole hours spread from 08:00 to 20:00. */
function timesOf({ perDay, parts, times }: DayPlan): ClockTime[] {
  if (times.length > 0) return times;
  if (parts.length > 0) return parts.map((part) => USUAL_TIME[part]);
  const step = WAKING_HOURS / Math.max(1, perDay - 1);
  return range(perDay).map((index) => timeOfMinutes(60 * Math.round(FIRST_HOUR + index * step)));
}

function scheduleDraft(schedule: ReadSchedule): Draft {
  const { type, perDay, parts, times, ...ownFields } = schedule;
  return { scheduleType: type, times: timesOf({ perDay, parts, times }), ...ownFields };
}

/** What one read field puts in the editor, whether or not it needs a check. A course starts `today`. */
export function draftField(drug: ReadDrug, field: ReadField, today: LocalDate): Draft {
  const { name, strength, printedStrength, form, dose, schedule, courseDays } = drug;
  const drafts: Record<ReadField, Draft | null> = {
    name: { name: name.value },
    strength: strength && { strength: strength.value.amount, unit: strength.value.unit },
    printedStrength: printedStrength && { notes: printedStrength.value },
    form: form && { form: form.value, doseUnit: dose?.value.unit ?? USUAL_DOSE_UNIT[form.value] },
    dose: dose && { doseAmount: dose.value.amount, doseUnit: dose.value.unit },
    schedule: schedule && scheduleDraft(schedule.value),
    courseDays: courseDays && { startDate: today, endDate: addDays(today, courseDays.value - 1) },
  };
  return drafts[field] ?? {};
}

/** The editor's starting values. Fields that need a check are left out, to be offered through `draftField`. */
export function draftOf(drug: ReadDrug, today: LocalDate): Draft {
  return READ_FIELDS.filter((field) => !drug[field]?.needsCheck).reduce<Draft>(
    (draft, field) => ({ ...draft, ...draftField(drug, field, today) }),
    {},
  );
}
