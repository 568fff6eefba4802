import { timeOfMinutes } from '../time';
import { DAY_HOURS, has, is, only, type Token, valuesOf } from './tokens';
import { DAY_PARTS, type DayPlan } from './types';

const MOST_PER_DAY = 8;

export const isDailyRate = ({ kind, value }: Token): boolean => kind === 'rate' && value === DAY_HOURS;

/** Every count of doses a day that is printed. A lone "1回" only introduces the amount of one dose. */
function statedCounts(directions: Token[]): number[] {
  const daily = directions.filter(isDailyRate);
  const loose = daily.length > 0 ? valuesOf(directions, 'count').filter((count) => count !== 1) : [];
  return [
    ...new Set([
      ...daily.flatMap(({ count }) => count ?? []),
      ...valuesOf(directions, 'dailyCount'),
      ...loose,
    ]),
  ];
}

/** "2 tablets a day" and "daily with meals" do not say in how many doses. */
function leavesCountOpen(directions: Token[]): boolean {
  const isSeveralPills = ({ value, form }: Token): boolean =>
    !(value <= 1) && (form === 'tablet' || form === 'capsule');
  return has(directions, 'meals', 'split') || only(directions, 'total').some(isSeveralPills);
}

/** "Z times daily" or "3 tirnes daily": there is a count, but not one that was understood. */
function hasUnreadCount(directions: Token[]): boolean {
  return directions.some((token, index) => {
    const [before, after] = [directions[index - 1], directions[index + 1]];
    return (
      isDailyRate(token) &&
      (is(before, 'times', 'cross') || is(after, 'times') || (is(before, 'number') && before?.value !== 1))
    );
  });
}

/** The doses of a day on which the drug is taken. Null when the page disagrees with itself. */
export function dayPlanOf(directions: Token[]): DayPlan | null {
  const [stated, other] = statedCounts(directions);
  const named = valuesOf(directions, 'part').flatMap((index) => DAY_PARTS[index] ?? []);
  const isOneEvening = stated === named.length - 1 && named.includes('bedtime');
  const parts = isOneEvening ? named.filter((part) => part !== 'evening') : named;
  const minutes = valuesOf(directions, 'clock');
  const listed = Math.max(parts.length, minutes.length);
  if (other !== undefined || !minutes.every((minute) => minute <= DAY_HOURS * 60)) return null;
  if (stated === undefined && listed === 0 && directions.some(isDailyRate) && leavesCountOpen(directions))
    return null;
  if (stated === undefined && listed < 2 && hasUnreadCount(directions)) return null;
  const perDay = stated ?? Math.max(listed, 1);
  if (!Number.isInteger(perDay) || perDay < Math.max(listed, 1) || perDay > MOST_PER_DAY) return null;
  return {
    perDay,
    parts: parts.length === perDay ? parts : [],
    times: minutes.length === perDay ? minutes.map(timeOfMinutes).sort() : [],
  };
}
