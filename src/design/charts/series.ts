import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import type { Ink, Shape, Spot } from './drawing';
import { barPath, circlePath } from './paths';

export interface Point {
  /** A day number whose fraction is the time of day. */
  day: number;
  value: number;
}

export interface Series {
  /** `steps` is a dashed level that holds until its next point, as a target does. */
  kind: 'line' | 'dots' | 'bars' | 'steps';
  /** Oldest first. */
  points: readonly Point[];
  ink: Ink;
  /** Its name in the legend. */
  label?: string;
  /** Series that name the same lane share a titled band with its own value axis. */
  lane?: string;
  /** Outlined marks, which tell two series apart without colour. */
  hollow?: boolean;
  /** A fading fill under a line. */
  filled?: boolean;
}

export interface Placing {
  spots: Spot[];
  baseline: number;
  /** The width that one mark can take without touching the next. */
  room: number;
}

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

const pairsOf = (spots: readonly Spot[]): [number, number][] => spots.map(({ x, y }) => [x, y]);

function marks({ ink, hollow }: Series, paths: string[], strokeWidth: number): Shape {
  const path = paths.join('');
  return hollow ? { path, fill: 'card', stroke: ink, strokeWidth } : { path, fill: ink };
}

function dotShapes(series: Series, { spots, room }: Placing): Shape[] {
  const radius = clamp(room / 3, series.kind === 'dots' ? 2.2 : 1.5, 4) * (series.hollow ? 0.85 : 1);
  const circles = spots.map((spot) => circlePath(spot, radius));
  return [marks(series, circles, radius / 1.8)];
}

function barShapes(series: Series, { spots, baseline, room }: Placing): Shape[] {
  const width = clamp(room * 0.7, 1.5, 22);
  const bars = spots.map((spot) => barPath(spot, baseline, width));
  return [marks(series, bars, clamp(width / 5, 0.8, 1.5))];
}

function lineShapes(series: Series, placing: Placing): Shape[] {
  const { ink, hollow, filled } = series;
  const pairs = pairsOf(placing.spots);
  const strokeWidth = clamp(placing.room / 4, 1, 3) * (hollow ? 0.6 : 1);
  const fill = filled && area().curve(curveMonotoneX).y0(placing.baseline).digits(1)(pairs);
  return [
    ...(fill ? [{ path: fill, fill: ink, fades: true }] : []),
    { path: line().curve(curveMonotoneX).digits(1)(pairs) ?? '', stroke: ink, strokeWidth },
    ...dotShapes(series, placing),
  ];
}

const STEP_OVERHANG = 8;

function stepShapes({ ink }: Series, { spots }: Placing): Shape[] {
  const before = spots.slice(0, 1).map(({ x, y }) => ({ x: x - STEP_OVERHANG, y }));
  const after = spots.slice(-1).map(({ x, y }) => ({ x: x + STEP_OVERHANG, y }));
  const path = line().curve(curveStepAfter).digits(1)(pairsOf([...before, ...spots, ...after])) ?? '';
  return [{ path, stroke: ink, strokeWidth: 1.6, dashes: '4 4' }];
}

export const SHAPES: Record<Series['kind'], (series: Series, placing: Placing) => Shape[]> = {
  line: lineShapes,
  dots: dotShapes,
  bars: barShapes,
  steps: stepShapes,
};
