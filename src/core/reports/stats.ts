import { sum } from '../lists';

export interface Stats {
  count: number;
  total: number;
  mean: number;
  min: number;
  max: number;
}

export function withoutBlanks(values: readonly (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

/** Blanks are left out. Null when nothing is left. */
export function statsOf(values: readonly (number | null)[]): Stats | null {
  const known = withoutBlanks(values);
  if (known.length === 0) return null;
  const total = sum(known);
  const count = known.length;
  return { count, total, mean: total / count, min: Math.min(...known), max: Math.max(...known) };
}
