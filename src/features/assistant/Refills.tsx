import type { ReactNode } from 'react';
import { LowStockBanner } from '../medications';
import { useLowStock } from './useLowStock';

/** A Refill banner for each medication that is low right now, or for the one with the id `only`. */
export function Refills({ only }: { only?: string }): ReactNode {
  return useLowStock()
    .filter(({ id }) => id === (only ?? id))
    .map((medication) => <LowStockBanner key={medication.id} medication={medication} />);
}
