import {
  DAY,
  HOUR,
  MINUTE,
  SUPPORTED_DATES,
  dateAt,
  dateOfDay,
  dayNumber,
  daysBetween,
  instantAt,
  instantsOf,
  minutesOf,
  weekdayOfDay,
  type ClockTime,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time';
import type { Schedule } from './medication';

/** A place in a schedule. */
export interface DoseTime {
  scheduledAt: Instant;
  localDate: LocalDate;
  /** The wall-clock time it follows. Null for `everyNHours`, which follows the instant. */
  slot: ClockTime | null;
}

export type CyclePlace = { phase: 'on'; day: number; of: number } | { phase: 'off'; daysLeft: number };

function placeInCycle(schedule: Schedule, daysSinceStart: number): CyclePlace {
  const on = schedule.cycleOnDays ?? 1;
  const length = on + (schedule.cycleOffDays ?? 0);
  const index = daysSinceStart % length;
  return index < on ? { phase: 'on', day: index + 1, of: on } : { phase: 'off', daysLeft: length - index };
}

/** Null unless a cycle is running on that date. */
export function cyclePlace(schedule: Schedule, date: LocalDate): CyclePlace | null {
  if (schedule.scheduleType !== 'cycle' || !isRunning(schedule, date)) return null;
  return placeInCycle(schedule, daysBetween(schedule.startDate, date));
}

export function isRunning({ startDate, endDate }: Schedule, date: LocalDate): boolean {
  return date >= startDate && date <= (endDate ?? date);
}

function isDoseDay(schedule: Schedule, day: number, startDay: number): boolean {
  switch (schedule.scheduleType) {
    case 'everyNDays':
      return (day - startDay) % (schedule.intervalDays ?? 1) === 0;
    case 'weekly':
      return schedule.weekdays?.includes(weekdayOfDay(day)) ?? false;
    case 'cycle':
      return placeInCycle(schedule, day - startDay).phase === 'on';
    default:
      return true;
  }
}

function* byWallClock(
  schedule: Schedule,
  { from, to }: DateRange,
  zone: string,
): Generator<DoseTime, undefined> {
  const startDay = dayNumber(schedule.startDate);
  for (let day = dayNumber(from), last = dayNumber(to); day <= last; day++) {
    if (!isDoseDay(schedule, day, startDay)) continue;
    const localDate = dateOfDay(day);
    for (const slot of schedule.times)
      yield { localDate, slot, scheduledAt: instantAt(localDate, slot, zone) };
  }
}

export function firstInstant(
  { startDate, times }: Pick<Schedule, 'startDate' | 'times'>,
  zone: string,
): Instant {
  return instantAt(startDate, times[0] ?? '00:00', zone);
}

const hourlyStep = (schedule: Schedule): number => (schedule.intervalHours ?? 24) * HOUR;

function* byElapsedHours(schedule: Schedule, dates: DateRange, zone: string): Generator<DoseTime, undefined> {
  const anchor = schedule.anchorAt ?? firstInstant(schedule, zone);
  const step = hourlyStep(schedule);
  const { start, end } = instantsOf(dates, zone);
  for (let at = anchor + Math.max(0, Math.ceil((start - anchor) / step)) * step; at < end; at += step) {
    yield { localDate: dateAt(at, zone), slot: null, scheduledAt: at };
  }
}

/** A schedule's doses over any dates, in order. It is lazy, so `to` can be left open. */
export function doseTimes(
  schedule: Schedule,
  { from, to = SUPPORTED_DATES.to }: { from: LocalDate; to?: LocalDate },
  zone: string,
): Generator<DoseTime, undefined> {
  const { startDate, endDate, scheduleType } = schedule;
  const dates = { from: from > startDate ? from : startDate, to: endDate && endDate < to ? endDate : to };
  return (scheduleType === 'everyNHours' ? byElapsedHours : byWallClock)(schedule, dates, zone);
}

/** The fewest days from one dose day to the next. */
function shortestDayGap({ scheduleType, intervalDays, weekdays }: Schedule): number {
  if (scheduleType === 'everyNDays') return intervalDays ?? 1;
  if (scheduleType !== 'weekly' || !weekdays) return 1;
  return Math.min(...weekdays.flatMap((a) => weekdays.map((b) => (b - a + 7) % 7 || 7)));
}

export function isDaily(schedule: Schedule): boolean {
  const { scheduleType, intervalDays, weekdays } = schedule;
  if (scheduleType === 'everyNHours') return hourlyStep(schedule) <= DAY;
  if (scheduleType === 'everyNDays') return intervalDays === 1;
  return scheduleType === 'weekly' ? weekdays?.length === 7 : scheduleType === 'dailyTimes';
}

/** How long before this dose the schedule usually has the previous one, in milliseconds. */
export function usualGap(schedule: Schedule, { slot }: DoseTime): number {
  if (slot === null) return hourlyStep(schedule);
  const earlierThatDay = schedule.times.findLast((time) => time < slot);
  const previous = earlierThatDay ?? schedule.times.at(-1) ?? slot;
  const days = earlierThatDay ? 0 : shortestDayGap(schedule);
  return days * DAY + (minutesOf(slot) - minutesOf(previous)) * MINUTE;
}
