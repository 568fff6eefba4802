import { sortBy, sum } from '../lists';
import { textsOf, type Span } from './columns';

export interface Point {
  x: number;
  y: number;
}

/** A run of text, with its corners clockwise from where it starts. */
export interface Frame {
  text: string;
  corners: readonly [Point, Point, Point, Point];
}

/** A frame on the levelled page, by its centre. */
interface Cell extends Point {
  text: string;
  width: number;
  height: number;
  /** How far it still falls from start to end, as lines do when a page is seen from one side. */
  fall: number;
}

// In line heights.
const SAME_ROW = 0.6;
/** The slope of a short frame is mostly noise, so it counts as if this much level text were added. */
const STEADYING = 2;

/** Long frames weigh most. */
function tiltOf(frames: Frame[]): number {
  const along = (axis: keyof Point): number =>
    sum(frames.map(({ corners: [start, end] }) => end[axis] - start[axis]));
  return Math.atan2(along('y'), along('x'));
}

function levelled({ text, corners }: Frame, tilt: number): Cell {
  const turn = ({ x, y }: Point): Point => ({
    x: x * Math.cos(tilt) + y * Math.sin(tilt),
    y: y * Math.cos(tilt) - x * Math.sin(tilt),
  });
  const [start, end, belowEnd] = [turn(corners[0]), turn(corners[1]), turn(corners[2])];
  return {
    text,
    x: (start.x + belowEnd.x) / 2,
    y: (start.y + belowEnd.y) / 2,
    width: end.x - start.x,
    height: Math.max(1, belowEnd.y - end.y),
    fall: end.y - start.y,
  };
}

function spanOf({ text, x, width }: Cell): Span {
  return { text, left: x - width / 2, right: x + width / 2 };
}

/** How far a cell is from continuing the row that `before` ends, in line heights. */
function drift(before: Cell, cell: Cell): number {
  const height = Math.max(before.height, cell.height);
  if (spanOf(cell).left < spanOf(before).right - height) return Infinity;
  const slope = (before.fall + cell.fall) / (before.width + cell.width + STEADYING * height);
  return Math.abs(cell.y - before.y - slope * (cell.x - before.x)) / height;
}

/** The page's rows from top to bottom, at any tilt. A recogniser gives a table column by column. */
export function rowsOf(frames: Frame[]): string[] {
  const tilt = tiltOf(frames);
  const cells = frames.map((frame) => levelled(frame, tilt));
  const rows: { cells: Cell[]; last: Cell }[] = [];
  for (const cell of sortBy(cells, (each) => spanOf(each).left)) {
    const near = rows.filter(({ last }) => drift(last, cell) < SAME_ROW);
    const [row] = sortBy(near, ({ last }) => drift(last, cell));
    if (row) {
      row.cells.push(cell);
      row.last = cell;
    } else rows.push({ cells: [cell], last: cell });
  }
  const downwards = sortBy(rows, (row) => sum(row.cells.map(({ y }) => y)) / row.cells.length);
  return textsOf(downwards.map((row) => ({ spans: row.cells.map(spanOf), height: row.last.height })));
}
