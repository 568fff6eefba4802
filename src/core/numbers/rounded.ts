import { exact } from './exact';

/** Halves go away from zero, and there is no −0. Left to Intl, an iPhone would round them to even. */
export function rounded(value: number, digits = 0): number {
  const scaled = Math.round(exact(Math.abs(value) * 10 ** digits));
  return (Math.sign(value) * scaled) / 10 ** digits || 0;
}
