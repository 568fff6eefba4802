import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { dayNumber, datesIn, weekdayOf, type DateRange, type LocalDate } from '../../core/time';
import type { Format } from '../../i18n';
import {
  widestOf,
  type ChartDrawing,
  type Drawing,
  type Graph,
  type Label,
  type Shape,
  type Size,
} from './drawing';
import { circlePath } from './paths';
import { SHAPES, type Series } from './series';

export interface Plot {
  range: DateRange;
  series: readonly Series[];
  /** Values that the vertical axis always takes in, such as 0 and 100. */
  include?: readonly number[];
  valueText?(value: number): string;
}

type Scale = ScaleLinear<number, number>;

const MARGIN = { top: 10, bottom: 28, side: 8 };
const TICK_SPACING = 36;

export function middayOf(date: LocalDate): number {
  return dayNumber(date) + 0.5;
}

function valueAxis({ series, include = [] }: Plot, height: number): { y: Scale; ticks: number[] } {
  const values = series.flatMap(({ kind, points }) => [
    ...(kind === 'bars' ? [0] : []),
    ...points.map((point) => point.value),
  ]);
  const [low, high] = [Math.min(...values, ...include), Math.max(...values, ...include)];
  const count = Math.max(3, Math.round((height - MARGIN.top - MARGIN.bottom) / TICK_SPACING));
  const domain = low < high ? [low, high] : [low - 1, high + 1];
  const y = scaleLinear(domain, [height - MARGIN.bottom, MARGIN.top]).nice(count);
  return { y, ticks: y.ticks(count) };
}

/** Each weekday for up to a week, and otherwise dates as many whole weeks apart as their text needs. */
function dateLabels(range: DateRange, x: Scale, { width, height }: Size, format: Format): Label[] {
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

/** Bars take the gap between the closest two days. Other marks take the mean gap. */
function roomOf({ kind, points }: Series, x: Scale): number {
  const days = points.map((point) => point.day);
  const gaps = days.slice(1).map((day, index) => day - (days[index] ?? day));
  const meanGap = gaps.length > 0 ? (Math.max(...days) - Math.min(...days)) / gaps.length : Infinity;
  return (x(1) - x(0)) * (kind === 'bars' ? Math.max(1, Math.min(2, ...gaps)) : meanGap);
}

function draw(plot: Plot, size: Size, format: Format): ChartDrawing {
  const { range, series, valueText = (value) => format.number(value) } = plot;
  const { y, ticks } = valueAxis(plot, size.height);
  const left = widestOf(ticks.map((tick) => valueText(tick))) + MARGIN.side;
  const x = scaleLinear(
    [dayNumber(range.from), dayNumber(range.to) + 1],
    [left + MARGIN.side, size.width - MARGIN.side],
  );
  const floor = size.height - MARGIN.bottom;
  const level = (value: number): string => `M${left} ${y(value)}H${size.width}`;
  const zero: Shape[] = series.some(({ kind }) => kind === 'bars')
    ? [{ path: level(0), stroke: 'border' }]
    : [];
  const marks = series.flatMap((each) =>
    SHAPES[each.kind](each, {
      spots: each.points.map(({ day, value }) => ({ x: x(day), y: y(value) })),
      baseline: each.kind === 'bars' ? y(0) : floor,
      room: roomOf(each, x),
    }),
  );

  function ringsAt(day: number, { kind, points, ink }: Series): Shape[] {
    return points
      .filter((point) => point.day === day && kind !== 'steps')
      .map(({ value }) => circlePath({ x: x(day), y: y(value) }, 5))
      .map((path) => ({ path, fill: 'card', stroke: ink, strokeWidth: 3 }));
  }

  return {
    ...size,
    shapes: [
      { path: ticks.map(level).join(''), stroke: 'border', dashes: '2 5', opacity: 0.45 },
      ...zero,
      ...marks,
    ],
    labels: [
      ...ticks.map((tick) => ({ x: left - 6, y: y(tick), text: valueText(tick), leads: true })),
      ...dateLabels(range, x, size, format),
    ],
    distance: (day, from) => Math.abs(x(day) - from.x),
    highlight: (day) => [
      { path: `M${x(day)} ${MARGIN.top - 6}V${floor + 6}`, stroke: 'text' },
      ...series.flatMap((each) => ringsAt(day, each)),
    ],
  };
}

function swatchOf(series: Series): Drawing {
  const { kind, ink, hollow } = series;
  const through: Shape[] =
    kind === 'line' ? [{ path: 'M2 7H20', stroke: ink, strokeWidth: hollow ? 1.8 : 3 }] : [];
  const placing = { spots: [{ x: 11, y: kind === 'bars' ? 1 : 7 }], baseline: 13, room: 12 };
  return {
    width: 22,
    height: 14,
    labels: [],
    shapes: [...through, ...SHAPES[kind]({ ...series, filled: false }, placing)],
  };
}

/** Lines, dots and bars on a true date axis. It needs a point, or values to `include`. */
export function datePlot(plot: Plot, format: Format): Graph {
  const series = plot.series.filter(({ points }) => points.length > 0);
  return {
    legend: series.flatMap((each) => (each.label ? [{ label: each.label, swatch: swatchOf(each) }] : [])),
    draw: (size) => draw({ ...plot, series }, size, format),
  };
}
