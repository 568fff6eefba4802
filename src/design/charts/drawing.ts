import type { Colors } from '../tokens';

export type Ink = keyof Colors;

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** One SVG path. Marks that look alike share one, so a chart costs the same with 3 points as with 360. */
export interface Shape {
  path: string;
  fill?: Ink;
  /** The fill fades out towards the bottom. */
  fades?: boolean;
  stroke?: Ink;
  strokeWidth?: number;
  dashes?: string;
  opacity?: number;
}

/** Centred on its spot, or with `leads`, ending there. */
export interface Label extends Spot {
  text: string;
  leads?: boolean;
}

/** Plain geometry, which the screen and the printed page both draw. */
export interface Drawing extends Size {
  shapes: Shape[];
  labels: Label[];
}

/** A `day` is a day number whose fraction is the time of day. */
export interface ChartDrawing extends Drawing {
  distance(day: number, from: Spot): number;
  highlight(day: number): Shape[];
}

export interface Graph {
  legend: { label: string; swatch: Drawing }[];
  draw(size: Size): ChartDrawing;
}

const LETTER_WIDTH = 7;

/** A generous guess, since text cannot be measured before it is drawn. */
export function widestOf(texts: readonly string[]): number {
  const spaced = texts.map((text) => text.replace(/\p{Mn}/gu, '').replace(/[\u2e80-\ud7af]/g, '..'));
  return Math.max(...spaced.map(({ length }) => length)) * LETTER_WIDTH;
}

/** The width in which the texts can wrap without breaking a word. */
export function widestWordOf(texts: readonly string[]): number {
  return widestOf(texts.flatMap((text) => text.split(' ')));
}
