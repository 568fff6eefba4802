import { scaleLinear } from 'd3-scale';
import { dayNumber, type DateRange } from '../../core/time';
import type { Format } from '../../i18n';
import { dateLabels, lanesOf, MARGIN, type Lane, type Scale } from './axes';
import { widestOf, type ChartDrawing, type Drawing, type Graph, type Shape, type Size } from './drawing';
import { circlePath } from './paths';
import { SHAPES, type Series } from './series';

interface Plot {
  range: DateRange;
  series: readonly Series[];
  /** Values that the vertical axis always takes in, such as 0 and 100. */
  include?: readonly number[];
  valueText?(value: number): string;
}

/** Bars take the gap between the closest two days. Other marks take the mean gap. */
function roomOf({ kind, points }: Series, x: Scale): number {
  const days = points.map((point) => point.day);
  const gaps = days.slice(1).map((day, index) => day - (days[index] ?? day));
  const meanGap = gaps.length > 0 ? (Math.max(...days) - Math.min(...days)) / gaps.length : Infinity;
  return (x(1) - x(0)) * (kind === 'bars' ? Math.max(1, Math.min(2, ...gaps)) : meanGap);
}

function laneShapes({ series, y, ticks }: Lane, x: Scale, across: { left: number; right: number }): Shape[] {
  const level = (value: number): string => `M${across.left} ${y(value)}H${across.right}`;
  const zero: Shape[] = series.some(({ kind }) => kind === 'bars')
    ? [{ path: level(0), stroke: 'border' }]
    : [];
  const marks = series.flatMap((each) =>
    SHAPES[each.kind](each, {
      spots: each.points.map(({ day, value }) => ({ x: x(day), y: y(value) })),
      baseline: each.kind === 'bars' ? y(0) : Math.max(...y.range()),
      room: roomOf(each, x),
    }),
  );
  return [
    { path: ticks.map(level).join(''), stroke: 'border', dashes: '2 5', opacity: 0.45 },
    ...zero,
    ...marks,
  ];
}

function ringsAt(day: number, { series, y }: Lane, x: Scale): Shape[] {
  return series.flatMap(({ kind, points, ink }) =>
    points
      .filter((point) => point.day === day && kind !== 'steps')
      .map(({ value }): Shape => ({
        path: circlePath({ x: x(day), y: y(value) }, 5),
        fill: 'card',
        stroke: ink,
        strokeWidth: 3,
      })),
  );
}

function draw(plot: Plot, size: Size, format: Format): ChartDrawing {
  const { range, series, include = [], valueText = (value) => format.number(value) } = plot;
  const lanes = lanesOf(series, include, size.height);
  const ticks = lanes.flatMap((lane) =>
    lane.ticks.map((tick) => ({ y: lane.y(tick), text: valueText(tick) })),
  );
  const left = widestOf(ticks.map((tick) => tick.text)) + MARGIN.side;
  const x = scaleLinear(
    [dayNumber(range.from), dayNumber(range.to) + 1],
    [left + MARGIN.side, size.width - MARGIN.side],
  );
  return {
    ...size,
    shapes: lanes
      .flatMap((lane) => laneShapes(lane, x, { left, right: size.width }))
      .filter((shape) => shape.path),
    labels: [
      ...ticks.map((tick) => ({ ...tick, x: left - 6, leads: true })),
      ...lanes.flatMap(({ title, y }) =>
        title ? { x: (left + size.width) / 2, y: Math.min(...y.range()) - 14, text: title } : [],
      ),
      ...dateLabels(range, x, size, format),
    ],
    distance: (day, from) => Math.abs(x(day) - from.x),
    highlight: (day) => [
      { path: lanes.map(({ y }) => `M${x(day)} ${y.range().join('V')}`).join(''), stroke: 'muted' },
      ...lanes.flatMap((lane) => ringsAt(day, lane, x)),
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
  const drawn = plot.series.filter(({ points }) => points.length > 0);
  return {
    legend: drawn.flatMap((each) => (each.label ? [{ label: each.label, swatch: swatchOf(each) }] : [])),
    draw: (size) => draw(plot, size, format),
  };
}
