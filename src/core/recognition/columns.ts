/** Some text and its place along a level row. */
export interface Span {
  text: string;
  left: number;
  right: number;
}

export interface SpanRow {
  /** In reading order. */
  spans: Span[];
  height: number;
}

/** In line heights. */
const COLUMN_GAP = 1;
/** Monday to Friday. */
const FEWEST_GRID_COLUMNS = 5;

const gapBetween = (a: Span, b: Span): number => Math.max(a.left - b.right, b.left - a.right);

function cellsOf({ spans, height }: SpanRow): Span[] {
  const cells: Span[] = [];
  for (const { text, left, right } of spans) {
    const cell = cells.at(-1);
    if (cell && gapBetween(cell, { text, left, right }) <= COLUMN_GAP * height) {
      cell.text += ` ${text}`;
      cell.left = Math.min(cell.left, left);
      cell.right = Math.max(cell.right, right);
    } else cells.push({ text, left, right });
  }
  return cells;
}

/** The row with its empty cells, or null unless it leaves some of the heading's columns empty. */
function withEmptyCells(cells: Span[], heading: Span[]): string | null {
  const placed = heading.map((column) => cells.find((cell) => gapBetween(cell, column) < 0));
  const found = placed.filter((cell) => cell !== undefined);
  const labels = cells.slice(0, 1).filter((cell) => !found.includes(cell));
  const fits = new Set(found).size === found.length && labels.length + found.length === cells.length;
  if (!fits || cells.length < 2 || found.length === heading.length) return null;
  return `| ${[...labels, ...placed].map((cell) => cell?.text ?? '').join(' | ')} |`;
}

/** Each row as text, with two spaces between cells. In a grid, bars show which weekday a cell stands under. */
export function textsOf(rows: SpanRow[]): string[] {
  let heading: Span[] = [];
  return rows.map(cellsOf).map((cells) => {
    const inGrid = withEmptyCells(cells, heading);
    if (!inGrid && cells.length >= FEWEST_GRID_COLUMNS) heading = cells;
    return inGrid ?? cells.map(({ text }) => text).join('  ');
  });
}
