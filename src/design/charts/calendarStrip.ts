import { range as countTo } from '../../core/lists';
import { dateOfDay, dayNumber, weekdayOf, type DateRange, type LocalDate } from '../../core/time';
import type { Format } from '../../i18n';
import {
  widestOf,
  type ChartDrawing,
  type Graph,
  type Ink,
  type Shape,
  type Size,
  type Spot,
} from './drawing';
import { boxPath, circlePath } from './paths';

/** Each is drawn around its spot, reaching `r` from it. */
const SYMBOLS = {
  check: ({ x, y }, r) => `M${x - r} ${y}l${0.7 * r} ${0.7 * r}l${1.3 * r} ${-1.4 * r}`,
  cross: ({ x, y }, r) =>
    `M${x - 0.8 * r} ${y - 0.8 * r}l${1.6 * r} ${1.6 * r}m0 ${-1.6 * r}l${-1.6 * r} ${1.6 * r}`,
  query: ({ x, y }, r) =>
    `M${x - 0.65 * r} ${y - 0.6 * r}a${0.66 * r} ${0.66 * r} 0 1 1 ${0.65 * r} ${0.8 * r}M${x} ${y + 1.2 * r}v0.1`,
  dash: ({ x, y }, r) => `M${x - 0.8 * r} ${y}h${1.6 * r}`,
  ring: (spot, r) => circlePath(spot, 0.8 * r),
} satisfies Record<string, (spot: Spot, r: number) => string>;

export interface DayMarks {
  dates: readonly LocalDate[];
  label: string;
  symbol: keyof typeof SYMBOLS;
  fill: Ink;
  ink: Ink;
}

const FOOT = 22;
const SWATCH = { width: 18, height: 18 };

function cellsPath(spots: readonly Spot[], cell: Size): string {
  return spots.map((spot) => boxPath(spot, cell, cell.height / 3.4)).join('');
}

function cellShapes({ symbol, fill, ink }: DayMarks, spots: readonly Spot[], cell: Size): Shape[] {
  const reach = Math.min(4.2, Math.min(cell.width, cell.height) / 3.6);
  const symbols = spots.map((spot) => SYMBOLS[symbol](spot, reach)).join('');
  return [
    { path: cellsPath(spots, cell), fill },
    { path: symbols, stroke: ink, strokeWidth: reach / 2.2 },
  ];
}

function draw(range: DateRange, marks: readonly DayMarks[], size: Size, format: Format): ChartDrawing {
  const [first, last] = [dayNumber(range.from), dayNumber(range.to)];
  const origin = first - format.week.indexOf(weekdayOf(range.from));
  const weeks = Math.ceil((last - origin + 1) / 7);
  const weekdays = format.week.map((weekday) => format.weekday(weekday));
  const left = widestOf(weekdays) + 12;
  const step = { x: (size.width - left) / weeks, y: (size.height - FOOT) / 7 };
  const gap = step.y / 7;
  const cell = { width: step.x - gap, height: step.y - gap };

  function spotOf(day: number): Spot {
    const index = Math.floor(day) - origin;
    return { x: left + (Math.floor(index / 7) + 0.5) * step.x, y: ((index % 7) + 0.5) * step.y };
  }

  const starts = countTo(weeks)
    .map((week) => Math.max(first, origin + 7 * week))
    .map((day) => ({ x: spotOf(day).x, y: size.height - 9, text: format.date(dateOfDay(day), 'short') }));
  const textWidth = widestOf(starts.map((label) => label.text));
  const weeksApart = Math.ceil((textWidth + 4) / step.x);
  const everyDay = countTo(last - first + 1).map((index) => spotOf(first + index));

  return {
    ...size,
    shapes: [
      { path: cellsPath(everyDay, cell), fill: 'mutedTint', opacity: 0.7 },
      ...marks
        .filter(({ dates }) => dates.length > 0)
        .flatMap((each) => cellShapes(each, each.dates.map(dayNumber).map(spotOf), cell)),
    ],
    labels: [
      ...weekdays.map((text, row) => ({ x: left - 6, y: spotOf(origin + row).y, text, leads: true })),
      ...starts.filter(({ x }, week) => week % weeksApart === 0 && x + textWidth / 2 <= size.width + 4),
    ],
    distance: (day, from) => Math.hypot(spotOf(day).x - from.x, spotOf(day).y - from.y),
    highlight: (day) => [{ path: cellsPath([spotOf(day)], cell), stroke: 'text', strokeWidth: 2.5 }],
  };
}

/** A column for each week and a row for each weekday. */
export function calendarStrip(range: DateRange, marks: readonly DayMarks[], format: Format): Graph {
  const centre = { x: SWATCH.width / 2, y: SWATCH.height / 2 };
  return {
    legend: marks.map((each) => ({
      label: each.label,
      swatch: { ...SWATCH, labels: [], shapes: cellShapes(each, [centre], SWATCH) },
    })),
    draw: (size) => draw(range, marks, size, format),
  };
}
