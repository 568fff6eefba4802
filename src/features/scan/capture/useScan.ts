import { useEffect, useState } from 'react';
import type { Reading } from '../../../core/recognition';
import { useRuntime } from '../../../runtime';
import { createScan, type Scan } from './scan';

/** One scan, whose photo is deleted when the screen is left. */
export function useScan<Found>(find: (reading: Reading) => Found | null): Scan<Found> {
  const { scanner } = useRuntime().services;
  const [scan] = useState(() => createScan(scanner, find));
  useEffect(() => () => scan.reset(), [scan]);
  return scan;
}
