import { languageOf } from '../../languages';
import { sortBy, sum } from '../../lists';
import { addDays, addMonths, daysBetween, makeDate, monthOf, weekdayOf, type LocalDate } from '../../time';
import { within, type PrintedDate, type Token } from '../text/token';
import type { Sentence } from './sentences';

const MONTH_FIRST_REGIONS = /[-_](US|PH|PR)\b/i;
const DAYS_BACK = 400;
const DAYS_AHEAD = 800;
/** A schedule looks ahead, so a date without a year is sought around a day this far off. */
const LOOK_AHEAD = 60;

export interface Reading {
  monthFirst: boolean;
  today: LocalDate;
}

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

function dayOfMonth(day: number, beside: LocalDate, monthsOn: number): LocalDate | undefined {
  const [year = 0, month = 0] = addMonths(monthOf(beside), monthsOn).split('-').map(Number);
  return makeDate(year, month, day) ?? undefined;
}

/** The calendar date of each printed one, and the first day of each month. Dates far from today are left out. */
export type Calendar = Map<object, LocalDate>;

export function calendarOf(sentences: Sentence[], { monthFirst, today }: Reading): Calendar {
  const calendar: Calendar = new Map();
  let latest: LocalDate | undefined;
  let heading: LocalDate | undefined;

  function place(fact: object, date: LocalDate | undefined): LocalDate | undefined {
    if (!date || !within(daysBetween(today, date), -DAYS_BACK, DAYS_AHEAD)) return undefined;
    calendar.set(fact, date);
    latest = date;
    return date;
  }

  for (const { tokens } of sentences) {
    const dates = tokens.flatMap(printedDates);
    const withYear = dates.find(({ year, month }) => year && month);
    const near = (withYear && complete(withYear, monthFirst, today)) ?? latest ?? addDays(today, LOOK_AHEAD);
    let previous: { date: LocalDate; leads: boolean } | undefined;

    /** "20, 23 and 27 January" look ahead for their month; "January 20, 23" and rows under a heading look back. */
    const borrowMonth = (printed: PrintedDate): LocalDate | undefined => {
      const next = dates.slice(dates.indexOf(printed)).find(({ month }) => month);
      const ahead =
        next && next.order !== 'monthFirst' && !previous?.leads && complete(next, monthFirst, near);
      if (ahead) return dayOfMonth(printed.day, ahead, printed.day > Number(ahead.slice(8)) ? -1 : 0);
      if (previous)
        return dayOfMonth(
          printed.day,
          previous.date,
          Number(previous.date.slice(8)) - printed.day > 20 ? 1 : 0,
        );
      const month = heading ?? latest;
      const choices = month ? [0, 1].map((monthsOn) => dayOfMonth(printed.day, month, monthsOn)) : [];
      return choices.find((date) => date && (!printed.weekday || weekdayOf(date) === printed.weekday));
    };

    for (const token of tokens) {
      const { fact } = token;
      if (fact?.kind === 'month') {
        heading = place(fact, complete({ ...fact, kind: 'date', day: 1 }, false, near)) ?? heading;
        previous = undefined;
      }
      for (const printed of printedDates(token)) {
        const date = place(
          printed,
          printed.month ? complete(printed, monthFirst, near) : borrowMonth(printed),
        );
        const leads = printed.month ? printed.order === 'monthFirst' : (previous?.leads ?? false);
        if (date) previous = { date, leads };
        if (date && printed.month && date > today) heading = undefined;
      }
    }
  }
  return calendar;
}
