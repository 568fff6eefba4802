import * as z from 'zod';
import { sortBy } from '../lists';
import {
  MAX_NOTES_LENGTH,
  addIssue,
  between,
  clockTime,
  localDate,
  textUpTo,
  wholeBetween,
} from '../validation';
import { DOSE_UNITS, SCHEDULE_TYPES, STRENGTH_UNITS, type ScheduleType } from './medication';
import { MAX_QUANTITY, MIN_QUANTITY } from './stock';

export const MAX_TIMES_A_DAY = 24;

const scheduleFields = z.object({
  scheduleType: z.enum(SCHEDULE_TYPES),
  times: z.array(clockTime).min(1).max(MAX_TIMES_A_DAY),
  intervalDays: wholeBetween(1, 365).nullable(),
  intervalHours: wholeBetween(1, 72).nullable(),
  weekdays: z.array(wholeBetween(1, 7)).max(7).nullable(),
  cycleOnDays: wholeBetween(1, 365).nullable(),
  cycleOffDays: wholeBetween(1, 365).nullable(),
  startDate: localDate,
  endDate: localDate.nullable(),
});
type ScheduleFields = z.infer<typeof scheduleFields>;

export const medicationFields = scheduleFields.extend({
  name: textUpTo(80).min(1),
  strength: between(MIN_QUANTITY, 100_000_000).nullable(),
  unit: z.enum(STRENGTH_UNITS),
  form: textUpTo(80),
  doseAmount: between(MIN_QUANTITY, MAX_QUANTITY),
  doseUnit: z.enum(DOSE_UNITS).nullable(),
  stock: between(0, MAX_QUANTITY).nullable(),
  refillThreshold: between(0, MAX_QUANTITY).nullable(),
  remindersOn: z.boolean(),
  notes: textUpTo(MAX_NOTES_LENGTH),
  externalDrugId: textUpTo(200).nullable(),
});

export type TypeField = 'intervalDays' | 'intervalHours' | 'weekdays' | 'cycleOnDays' | 'cycleOffDays';

export const FIELDS_OF_TYPE: Record<ScheduleType, TypeField[]> = {
  dailyTimes: [],
  everyNDays: ['intervalDays'],
  everyNHours: ['intervalHours'],
  weekly: ['weekdays'],
  cycle: ['cycleOnDays', 'cycleOffDays'],
};

/** The rules that span fields. */
export function checkSchedule(schedule: ScheduleFields, context: z.RefinementCtx): void {
  const { scheduleType, times, startDate, endDate } = schedule;

  if (scheduleType === 'weekly' && !schedule.weekdays?.length)
    addIssue(context, ['weekdays'], 'problems.noWeekday');
  for (const field of FIELDS_OF_TYPE[scheduleType]) {
    if (schedule[field] === null) addIssue(context, [field], 'problems.required');
  }
  if (scheduleType === 'everyNHours' && times.length > 1)
    addIssue(context, ['times', 1], 'problems.oneTimeOnly');
  times.forEach((time, index) => {
    if (times.indexOf(time) < index) addIssue(context, ['times', index], 'problems.repeatedTime');
  });
  if (endDate && endDate < startDate) addIssue(context, ['endDate'], 'problems.endBeforeStart');
}

export function inOrder<Fields extends ScheduleFields>(fields: Fields): Fields {
  const weekdays = fields.weekdays && sortBy(new Set(fields.weekdays), Number);
  return { ...fields, times: [...fields.times].sort(), weekdays };
}

export const scheduleSchema = scheduleFields.superRefine(checkSchedule).transform(inOrder);
export const medicationSchema = medicationFields.superRefine(checkSchedule).transform(inOrder);
