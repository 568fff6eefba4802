import { sortBy, sum } from '../lists';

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
const COLUMN_GAP = 1;
/** The slope of a short frame is mostly noise, so it counts as if this much level text were added. */
const STEADYING = 2;

const COLUMN_MARK = '  ';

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

/** The room between two cells, in line heights. */
function gapBetween(before: Cell, cell: Cell): number {
  return (cell.x - before.x - (cell.width + before.width) / 2) / Math.max(before.height, cell.height);
}

/** How far a cell is from continuing the row that `before` ends, in line heights. */
function drift(before: Cell, cell: Cell): number {
  if (gapBetween(before, cell) < -1) return Infinity;
  const height = Math.max(before.height, cell.height);
  const slope = (before.fall + cell.fall) / (before.width + cell.width + STEADYING * height);
  return Math.abs(cell.y - before.y - slope * (cell.x - before.x)) / height;
}

/** The page's rows from top to bottom, at any tilt. A recogniser gives a table column by column. */
export function rowsOf(frames: Frame[]): string[] {
  const tilt = tiltOf(frames);
  const cells = frames.map((frame) => levelled(frame, tilt));
  const rows: { text: string; first: Cell; last: Cell }[] = [];
  for (const cell of sortBy(cells, ({ x, width }) => x - width / 2)) {
    const near = rows.filter(({ last }) => drift(last, cell) < SAME_ROW);
    const [row] = sortBy(near, ({ last }) => drift(last, cell));
    if (row) {
      row.text += (gapBetween(row.last, cell) > COLUMN_GAP ? COLUMN_MARK : ' ') + cell.text;
      row.last = cell;
    } else rows.push({ text: cell.text, first: cell, last: cell });
  }
  return sortBy(rows, ({ first, last }) => first.y + last.y).map(({ text }) => text);
}
