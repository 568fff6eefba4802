import { scaleLinear } from 'd3-scale';
import type { TimelineEntry } from '../../core/library';

const WEEKS_IN_A_MONTH = 52 / 12;
/** Room after the last tick, in steps, where an open-ended bar runs on. */
const OVERHANG = 0.5;

const HALF_A_YEAR = [0, 2, 4, 6];
const A_YEAR = [0, 3, 6, 9, 12];
const FIVE_YEARS = [0, 3, 6, 12, 24, 60];

export interface TimelineScale {
  ticks: { months: number; at: number }[];
  /** True when the early months take more room than the later ones. */
  stretched: boolean;
  /** A week's place, in percent of the width. */
  place(week: number): number;
}

/** Spaces its ticks evenly, so that a two-month onset stays readable beside a five-year range. */
export function timelineScale(entries: readonly TimelineEntry[]): TimelineScale {
  const lastWeek = Math.max(
    ...entries.map(({ weekTo, full }) => (full ? (full.weekTo ?? Infinity) : weekTo)),
  );
  const months =
    [HALF_A_YEAR, A_YEAR].find((axis) => lastWeek <= Math.round(Math.max(...axis) * WEEKS_IN_A_MONTH)) ??
    FIVE_YEARS;
  const step = 100 / (months.length - 1 + OVERHANG);
  const ticks = months.map((value, index) => ({ months: value, at: index * step }));
  return {
    ticks,
    stretched: months === FIVE_YEARS,
    place: scaleLinear(
      months.map((value) => value * WEEKS_IN_A_MONTH),
      ticks.map(({ at }) => at),
    ).clamp(true),
  };
}
