import { SESSION_TYPES, type Session, type SessionType } from '../dialysis/session';
import { range as countTo } from '../lists';
import { addDays, addMonths, monthOf, monthRange, type DateRange, type Moment, type Month } from '../time';
import { entriesOf, MAX_GAIN_DAYS, type Entry } from './entries';
import { figuresOf, type Figures } from './figures';
import { findingsOf, type Finding } from './findings';
import { previousRangeOf, rangeOf, type Period } from './period';

const MONTHS_COMPARED = 6;

export interface Report extends Figures {
  period: Period;
  range: DateRange;
  /** A month that has not ended yet. */
  unfinished: boolean;
  /** The types that the period holds, whichever is reported on. */
  types: SessionType[];
  /** The one type reported on, when the period holds both and one was asked for. */
  only: SessionType | null;
  /** Oldest first. */
  entries: Entry[];
  findings: Finding[];
  previous: Figures;
}

export interface MonthFigures extends Figures {
  month: Month;
  unfinished: boolean;
}

function within(entries: readonly Entry[], { from, to }: DateRange, only: SessionType | null): Entry[] {
  return entries.filter(({ date, type }) => date >= from && date <= to && (only ?? type) === type);
}

/** Every figure of a period. `sessions` may be in any order and must cover `datesNeeded`. */
export function buildReport(
  sessions: readonly Session[],
  period: Period,
  moment: Moment,
  type: SessionType | null = null,
): Report {
  const all = entriesOf(sessions, moment);
  const range = rangeOf(period, moment.today);
  const types = SESSION_TYPES.filter((held) => within(all, range, held).length > 0);
  const only = types.length > 1 ? type : null;
  const entries = within(all, range, only);
  return {
    ...figuresOf(entries),
    period,
    range,
    unfinished: 'month' in period && period.month >= monthOf(moment.today),
    types,
    only,
    entries,
    findings: findingsOf(entries),
    previous: figuresOf(within(all, previousRangeOf(period, moment.today), only)),
  };
}

/** The period, the one before it, and the days that its first gain can reach back to. */
export function datesNeeded(period: Period, { today }: Moment): DateRange {
  return {
    from: addDays(previousRangeOf(period, today).from, -MAX_GAIN_DAYS),
    to: rangeOf(period, today).to,
  };
}

/** Six months ending with `last`, oldest first. `sessions` must cover `monthDatesNeeded`. */
export function compareMonths(
  sessions: readonly Session[],
  last: Month,
  moment: Moment,
  type: SessionType | null = null,
): MonthFigures[] {
  const all = entriesOf(sessions, moment);
  return countTo(MONTHS_COMPARED).map((index) => {
    const month = addMonths(last, index + 1 - MONTHS_COMPARED);
    const unfinished = month >= monthOf(moment.today);
    return { ...figuresOf(within(all, monthRange(month), type)), month, unfinished };
  });
}

export function monthDatesNeeded(last: Month): DateRange {
  const first = monthRange(addMonths(last, 1 - MONTHS_COMPARED));
  return { from: addDays(first.from, -MAX_GAIN_DAYS), to: monthRange(last).to };
}
