import { languageOf } from '../../languages';
import { sortBy, sum } from '../../lists';
import {
  addDays,
  addMonths,
  daysBetween,
  isLocalDate,
  makeDate,
  monthOf,
  weekdayOf,
  type LocalDate,
} from '../../time';
import { within, type Fact, type PrintedDate, type Token } from '../text/token';
import type { Sentence } from './sentences';

const MONTH_FIRST_REGIONS = /[-_](US|PH|PR)\b/i;
const DAYS_BACK = 400;
const DAYS_AHEAD = 800;
/** A schedule looks ahead, so a date without a year is sought around a day this far off. */
const LOOK_AHEAD = 60;

export function printedDates({ fact }: Token): PrintedDate[] {
  if (fact?.kind === 'range') return [fact.from, fact.to];
  return fact?.kind === 'date' ? [fact] : [];
}

function localeIsMonthFirst(locale: string): boolean {
  return (
    ['zh', 'ja', 'ko'].includes(languageOf(locale) ?? '') ||
    locale === 'en' ||
    MONTH_FIRST_REGIONS.test(locale)
  );
}

/** The date itself or, when its year is not printed, the one closest to `near`. */
function complete(printed: PrintedDate, monthFirst: boolean, near: LocalDate): LocalDate | undefined {
  const { day, month = 0, year, order } = printed;
  const nearYear = Number(near.slice(0, 4));
  const dates = (year ? [year] : [nearYear, nearYear + 1, nearYear - 1])
    .map((each) =>
      order === 'unknown' && monthFirst ? makeDate(each, day, month) : makeDate(each, month, day),
    )
    .filter((date) => date !== null);
  return sortBy(dates, (date) => Math.abs(daysBetween(near, date)))[0];
}

/** The order under which more dates exist, fall on their printed weekday and lie in a month that is named. */
export function dayMonthOrder(
  sentences: Sentence[],
  locale: string,
  today: LocalDate,
): { monthFirst: boolean; assumed: boolean } {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const open = tokens.flatMap(printedDates).filter(({ order }) => order === 'unknown');
  const named = new Set(tokens.map(({ fact }) => fact?.kind === 'month' && fact.month));
  const near = addDays(today, LOOK_AHEAD);
  const support = (printed: PrintedDate, monthFirst: boolean): number => {
    const date = complete(printed, monthFirst, near);
    if (!date) return 0;
    return 4 + (weekdayOf(date) === printed.weekday ? 4 : 0) + (named.has(Number(date.slice(5, 7))) ? 1 : 0);
  };
  const lead = sum(open.map((printed) => support(printed, true) - support(printed, false)));
  const assumed = Math.abs(lead) <= 1;
  return { monthFirst: assumed ? localeIsMonthFirst(locale) : lead > 0, assumed };
}

/** The day in the first of these months, counted from that of `beside`, in which it has its printed weekday. */
function dayNear(
  { day, weekday }: PrintedDate,
  beside: LocalDate,
  monthsOn: number[],
): LocalDate | undefined {
  return (weekday ? monthsOn : monthsOn.slice(0, 1))
    .map((count) => `${addMonths(monthOf(beside), count)}-${String(day).padStart(2, '0')}`)
    .find((date) => isLocalDate(date) && (!weekday || weekdayOf(date) === weekday));
}

/** What a date that is not printed in full takes its year and month from. */
interface Bearings {
  monthFirst: boolean;
  near: LocalDate;
  /** The month heading or the date above. */
  above?: LocalDate;
  /** The date before it in the sentence, and whether that named its month first. */
  previous?: { date: LocalDate; leads: boolean };
}

/** "20, 23 and 27 January" look ahead for their month; "January 20, 23" and rows under a heading look back. */
function borrowMonth(
  printed: PrintedDate,
  next: PrintedDate | undefined,
  bearings: Bearings,
): LocalDate | undefined {
  const { monthFirst, near, above, previous } = bearings;
  const daysPast = (date: LocalDate): number => printed.day - Number(date.slice(8));
  const ahead = next && next.order !== 'monthFirst' && !previous?.leads && complete(next, monthFirst, near);
  if (ahead) return dayNear(printed, ahead, daysPast(ahead) > 3 ? [-1, 0] : [0, -1]);
  if (previous) return dayNear(printed, previous.date, daysPast(previous.date) < -20 ? [1, 0] : [0, 1, -1]);
  return above && dayNear(printed, above, [0, 1, -1]);
}

/** The calendar date of each printed one, and the first day of each month. Dates far from today are left out. */
export type Calendar = Map<Fact, LocalDate>;

export function calendarOf(sentences: Sentence[], monthFirst: boolean, today: LocalDate): Calendar {
  const calendar: Calendar = new Map();
  let latest: LocalDate | undefined;
  let heading: LocalDate | undefined;

  function place(fact: Fact, date: LocalDate | undefined): LocalDate | undefined {
    if (!date || !within(daysBetween(today, date), -DAYS_BACK, DAYS_AHEAD)) return undefined;
    calendar.set(fact, date);
    latest = date;
    return date;
  }

  for (const { tokens } of sentences) {
    const dates = tokens.flatMap(printedDates);
    const withYear = dates.find(({ year, month }) => year && month);
    const near =
      (withYear && place(withYear, complete(withYear, monthFirst, today))) ??
      latest ??
      addDays(today, LOOK_AHEAD);
    let previous: Bearings['previous'];
    for (const token of tokens) {
      if (token.fact?.kind === 'month') {
        heading =
          place(token.fact, complete({ ...token.fact, kind: 'date', day: 1 }, false, near)) ?? heading;
        previous = undefined;
      }
      for (const printed of printedDates(token)) {
        const next = dates.slice(dates.indexOf(printed)).find(({ month }) => month);
        const bearings = { monthFirst, near, above: heading ?? latest, previous };
        const date = place(
          printed,
          printed.month ? complete(printed, monthFirst, near) : borrowMonth(printed, next, bearings),
        );
        if (!date) continue;
        previous = { date, leads: printed.month ? printed.order === 'monthFirst' : !!previous?.leads };
        // The date of the letter does not end a month's heading.
        if (printed.month && date > today) heading = undefined;
      }
    }
  }
  return calendar;
}
