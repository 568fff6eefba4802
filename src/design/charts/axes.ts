import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { groupBy } from '../../core/lists';
import { dayNumber, datesIn, weekdayOf, type DateRange, type LocalDate } from '../../core/time';
import type { Format } from '../../i18n';
import { widestOf, type Label, type Size } from './drawing';
import type { Series } from './series';

export type Scale = ScaleLinear<number, number>;

/** A band of a chart with a value axis of its own. */
export interface Lane {
  title?: string;
  series: Series[];
  y: Scale;
  ticks: number[];
}

export const MARGIN = { top: 10, bottom: 28, side: 8 };
/** The part of a titled lane that its title takes. */
const TITLE_SHARE = 0.27;
const TICK_SPACING = { usual: 36, least: 16 };

export function middayOf(date: LocalDate): number {
  return dayNumber(date) + 0.5;
}

function domainOf(series: readonly Series[], include: readonly number[]): number[] {
  const values = series.flatMap(({ kind, points }) => [
    ...(kind === 'bars' ? [0] : []),
    ...points.map((point) => point.value),
  ]);
  const [low, high] = [Math.min(...values, ...include), Math.max(...values, ...include)];
  return low < high ? [low, high] : [low - 2, high + 2];
}

export function lanesOf(all: readonly Series[], include: readonly number[], height: number): Lane[] {
  const groups = [...groupBy(all, (series) => series.lane)];
  const depth = (height - MARGIN.bottom) / groups.length;
  return groups.map(([title, series], index) => {
    const floor = (index + 1) * depth;
    const length = depth - (title ? Math.max(2 * MARGIN.top, TITLE_SHARE * depth) : MARGIN.top);
    const count = Math.max(4, Math.round(length / TICK_SPACING.usual));
    const y = scaleLinear(domainOf(series, include), [floor, floor - length]).nice(count);
    const ticks = y.ticks(count);
    const apart = Math.ceil((TICK_SPACING.least * (ticks.length - 1)) / length);
    return { title, series, y, ticks: ticks.filter((_, place) => place % apart === 0) };
  });
}

/** Each weekday for up to a week, and otherwise dates as many whole weeks apart as their text needs. */
export function dateLabels(range: DateRange, x: Scale, { width, height }: Size, format: Format): Label[] {
  const dates = datesIn(range);
  const dayWidth = x(1) - x(0);
  const y = height - 9;
  if (dates.length <= 7) {
    const style = widestOf(format.week.map((day) => format.weekday(day))) > dayWidth ? 'narrow' : 'short';
    return dates.map((date) => ({ x: x(middayOf(date)), y, text: format.weekday(weekdayOf(date), style) }));
  }
  const weekly = dates
    .filter((_, index) => index % 7 === 0)
    .map((date) => ({ x: x(middayOf(date)), y, text: format.date(date, 'short') }));
  const textWidth = widestOf(weekly.map((label) => label.text));
  const weeksApart = Math.ceil((textWidth + MARGIN.side) / (7 * dayWidth));
  return weekly.filter((label, index) => index % weeksApart === 0 && label.x + textWidth / 2 <= width + 4);
}
