import { IANAZone } from 'luxon';
import {
  DAY,
  MINUTE,
  dateOfDay,
  dayNumber,
  minutesOf,
  type ClockTime,
  type DateRange,
  type LocalDate,
} from './dates';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** "Now" as the phone sees it. Rules take it as an argument and never read a clock. */
export interface Moment {
  now: Instant;
  zone: string;
  today: LocalDate;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return IANAZone.create(timeZone).isValid;
}

// Asking Intl for an offset is slow, and an offset holds for months.
const dayOffsets = new Map<string, number>();

function offsetOnDay(day: number, zone: string): number {
  const key = `${zone} ${day}`;
  const offset = dayOffsets.get(key) ?? IANAZone.create(zone).offset(day * DAY);
  dayOffsets.set(key, offset);
  return offset;
}

function offsetAt(instant: Instant, zone: string): number {
  const day = Math.floor(instant / DAY);
  const offset = offsetOnDay(day, zone);
  return (offset === offsetOnDay(day + 1, zone) ? offset : IANAZone.create(zone).offset(instant)) * MINUTE;
}

export function dateAt(instant: Instant, zone: string): LocalDate {
  return dateOfDay(Math.floor((instant + offsetAt(instant, zone)) / DAY));
}

export function timeAt(instant: Instant, zone: string): ClockTime {
  return new Date(instant + offsetAt(instant, zone)).toISOString().slice(11, 16);
}

/** A time that the clocks skip moves forward; one that they repeat happens the first time. */
export function instantAt(date: LocalDate, time: ClockTime, zone: string): Instant {
  const wall = dayNumber(date) * DAY + minutesOf(time) * MINUTE;
  const before = wall - offsetAt(wall - DAY, zone);
  const after = wall - offsetAt(wall + DAY, zone);
  return [before, after].find((instant) => instant + offsetAt(instant, zone) === wall) ?? before;
}

/** The instants of a date range: `start` is included and `end` is not. */
export function instantsOf({ from, to }: DateRange, zone: string): { start: Instant; end: Instant } {
  return {
    start: instantAt(from, '00:00', zone),
    end: instantAt(dateOfDay(dayNumber(to) + 1), '00:00', zone),
  };
}

export function momentAt(now: Instant, zone: string): Moment {
  return { now, zone, today: dateAt(now, zone) };
}
