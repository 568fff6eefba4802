import { groupBy } from '../lists';
import type { LocalDate } from '../time';
import type { Entry } from './entries';
import { statsOf, withoutBlanks, type Stats } from './stats';

/** A weight this far from its target, or further, is counted as off it. */
export const TARGET_MARGIN_KG = 1;

export interface HemoFigures {
  fluid: Stats | null;
  removalRate: Stats | null;
  gainKg: Stats | null;
  gainPercent: Stats | null;
  overTargetKg: Stats | null;
  aboveTarget: number;
  belowTarget: number;
}

export interface PeritonealFigures {
  fluid: Stats | null;
  /** Of the totals of whole days. */
  fluidPerDay: Stats | null;
}

export interface ExchangeDay {
  date: LocalDate;
  exchanges: Entry[];
  totalMl: number;
  /** No exchange is still planned, and every completed one was measured. */
  whole: boolean;
}

export function hemoFiguresOf(entries: readonly Entry[]): HemoFigures {
  const hemo = entries.filter((entry) => entry.type === 'hemo');
  const overTarget = withoutBlanks(hemo.map((entry) => entry.overTargetKg));
  return {
    fluid: statsOf(hemo.map((entry) => entry.fluidMl)),
    removalRate: statsOf(hemo.map((entry) => entry.removalRate)),
    gainKg: statsOf(hemo.map((entry) => entry.gain?.kg ?? null)),
    gainPercent: statsOf(hemo.map((entry) => entry.gain?.percent ?? null)),
    overTargetKg: statsOf(overTarget),
    aboveTarget: overTarget.filter((kg) => kg >= TARGET_MARGIN_KG).length,
    belowTarget: overTarget.filter((kg) => kg <= -TARGET_MARGIN_KG).length,
  };
}

function leavesDayOpen({ outcome, fluidMl }: Entry): boolean {
  return outcome === 'planned' || (outcome === 'completed' && fluidMl === null);
}

/** The days with at least one measured peritoneal exchange. */
export function exchangeDays(entries: readonly Entry[]): ExchangeDay[] {
  const days = groupBy(
    entries.filter((entry) => entry.type === 'peritoneal'),
    (entry) => entry.date,
  );
  return [...days].flatMap(([date, exchanges]) => {
    const fluid = statsOf(exchanges.map((entry) => entry.fluidMl));
    return fluid ? [{ date, exchanges, totalMl: fluid.total, whole: !exchanges.some(leavesDayOpen) }] : [];
  });
}

export function peritonealFiguresOf(entries: readonly Entry[]): PeritonealFigures {
  return {
    fluid: statsOf(entries.map((entry) => (entry.type === 'peritoneal' ? entry.fluidMl : null))),
    fluidPerDay: statsOf(exchangeDays(entries).map((day) => (day.whole ? day.totalMl : null))),
  };
}
