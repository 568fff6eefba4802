import {
  addDays,
  addMonths,
  lastDays,
  monthRange,
  type DateRange,
  type LocalDate,
  type Month,
} from '../time';

/** That many days ending today, or a calendar month. */
export type Period = { days: number } | { month: Month };

export function rangeOf(period: Period, today: LocalDate): DateRange {
  return 'days' in period ? lastDays(today, period.days) : monthRange(period.month);
}

export function previousRangeOf(period: Period, today: LocalDate): DateRange {
  return 'days' in period
    ? lastDays(addDays(today, -period.days), period.days)
    : monthRange(addMonths(period.month, -1));
}
