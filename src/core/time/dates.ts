import { range } from '../lists';

/** A calendar day, "2027-01-07". These sort as text. */
export type LocalDate = string;
/** A calendar month, "2027-01". */
export type Month = string;
/** A wall-clock time, "08:30". */
export type ClockTime = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The dates the app accepts. The bounds keep every loop over days finite. */
export const SUPPORTED_DATES: DateRange = { from: '1950-01-01', to: '2099-12-31' };

/** Days since 1970-01-01. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY;
}

export function dateOfDay(day: number): LocalDate {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumber(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return range(daysBetween(from, to) + 1).map((days) => addDays(from, days));
}

/** `days` days that end with `today`. */
export function lastDays(today: LocalDate, days: number): DateRange {
  return { from: addDays(today, 1 - days), to: today };
}

/** ISO weekday of a day number: 1 is Monday. */
export function weekdayOfDay(day: number): number {
  return new Date(day * DAY).getUTCDay() || 7;
}

export function weekdayOf(date: LocalDate): number {
  return weekdayOfDay(dayNumber(date));
}

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function monthRange(month: Month): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < SUPPORTED_DATES.from || text > SUPPORTED_DATES.to)
    return false;
  const day = dayNumber(text);
  return Number.isInteger(day) && dateOfDay(day) === text;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Null when there is no such day among the supported dates. */
export function makeDate(year: number, month: number, day: number): LocalDate | null {
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isLocalDate(date) ? date : null;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOfMinutes(minutes: number): ClockTime {
  return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}
