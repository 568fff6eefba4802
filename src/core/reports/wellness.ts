import { groupBy, sum } from '../lists';
import { addDays, weekdayOf, type DateRange } from '../time';
import type { Entry } from './entries';
import { statsOf, withoutBlanks, type Stats } from './stats';

export const WELLNESS_SCORES = [1, 2, 3, 4, 5] as const;
export const MIN_TREND_SCORES = 6;

export type Trend = 'up' | 'steady' | 'down';

export interface Wellness {
  score: Stats | null;
  trend: Trend | null;
  /** How often each of `WELLNESS_SCORES` was given. */
  spread: number[];
}

function trendOf(scores: readonly number[]): Trend | null {
  if (scores.length < MIN_TREND_SCORES) return null;
  const half = Math.floor(scores.length / 2);
  // Sums of whole scores, so that a change of exactly half a point is never lost to rounding.
  const change = sum(scores.slice(-half)) - sum(scores.slice(0, half));
  if (2 * Math.abs(change) < half) return 'steady';
  return change > 0 ? 'up' : 'down';
}

export function wellnessOf(entries: readonly Entry[]): Wellness {
  const scores = withoutBlanks(entries.map((entry) => entry.wellness));
  return {
    score: statsOf(scores),
    trend: trendOf(scores),
    spread: WELLNESS_SCORES.map((score) => scores.filter((given) => given === score).length),
  };
}

/** The mean score of each calendar week that has one, with the first and last dates scored in it. */
export function weeklyWellness(
  entries: readonly Entry[],
  weekdays: readonly number[],
): (DateRange & { mean: number })[] {
  const weeks = groupBy(
    entries.filter((entry) => entry.wellness !== null),
    ({ date }) => addDays(date, -weekdays.indexOf(weekdayOf(date))),
  );
  return [...weeks.values()].map((week) => ({
    from: week[0].date,
    to: (week.at(-1) ?? week[0]).date,
    mean: sum(withoutBlanks(week.map((entry) => entry.wellness))) / week.length,
  }));
}
