import { percentOf } from '../numbers';
import type { DateRange, LocalDate } from '../time';
import type { DoseStatus } from './dose';

export const ADHERENCE_DAYS = 30;

export interface DoseCount {
  localDate: LocalDate;
  status: DoseStatus;
  count: number;
}

export interface Adherence extends Record<DoseStatus, number> {
  /** Taken, skipped and missed together. */
  counted: number;
  percent: number | null;
}

export function adherenceOf(counts: readonly DoseCount[], dates?: DateRange): Adherence {
  const totals = { pending: 0, taken: 0, skipped: 0, missed: 0 };
  for (const { localDate, status, count } of counts) {
    if (!dates || (localDate >= dates.from && localDate <= dates.to)) totals[status] += count;
  }
  const counted = totals.taken + totals.skipped + totals.missed;
  return { ...totals, counted, percent: percentOf(totals.taken, counted) };
}
