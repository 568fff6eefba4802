/** Drops floating-point noise before rounding or comparing: 64.1 − 63.1 is exactly 1. */
export function exact(value: number): number {
  return Math.round(value * 1e9) / 1e9 + 0;
}
