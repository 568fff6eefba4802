import type { Medication } from './medication';

// Stock is counted in whole parts, so six decimal places and thirds add up exactly.
const PARTS = 3_000_000;
const parts = (quantity: number): number => Math.round(quantity * PARTS);

export const MIN_QUANTITY = 0.0001;
export const MAX_QUANTITY = 1_000_000;

export function addStock(stock: number, change: number): number {
  return (parts(stock) + parts(change)) / PARTS;
}

/** Whole doses that the stock still covers. Null when it is untracked. */
export function dosesLeft({ stock, doseAmount }: Medication): number | null {
  return stock === null ? null : Math.floor(parts(stock) / parts(doseAmount));
}

/** With no threshold, stock is low once it cannot cover a dose. */
export function isLowStock(medication: Medication): boolean {
  const { stock, refillThreshold } = medication;
  if (refillThreshold === null) return dosesLeft(medication) === 0;
  return stock !== null && stock <= refillThreshold;
}
