import { dayPlanOf, isDailyRate } from './dayPlan';
import { isUnspaced } from './text';
import { DAY_HOURS, has, is, only, type Token, valuesOf, WEEK_HOURS } from './tokens';
import type { DayPlan, ReadSchedule } from './types';

const MOST_DAYS = 365;
const MOST_HOURS = 72;

const isWithin = (value: number, most: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= most;
const longRates = (directions: Token[]): Token[] =>
  only(directions, 'rate').filter(({ value, scale }) => scale !== 'hour' && value !== DAY_HOURS);

/** Lengths of days, weeks or months that are not part of a rate. */
export function lengthsOf(directions: Token[]): Token[] {
  return only(directions, 'span', 'course').filter(({ scale }) => scale !== 'hour');
}

/** A break word beside a length, or two lengths and one dose that are to be repeated. */
function hasTimedBreak(directions: Token[]): boolean {
  if (has(directions, 'again') && only(directions, 'amount', 'total', 'mass').length < 2) return true;
  const isLength = (index: number): boolean => is(directions[index], 'span', 'course');
  return directions.some(
    (token, index) => is(token, 'pause', 'stop') && (isLength(index - 1) || isLength(index + 1)),
  );
}

/** Hours on and off, from "21 days, then 7 days off" or "for 14 days of every 21". */
function cycleHours(directions: Token[]): [number, number] | null {
  const lengths = lengthsOf(directions).filter(({ scale }) => scale !== 'month');
  const rates = longRates(directions);
  if (rates.some(({ scale }) => scale === 'month')) return null;
  const hours = [...lengths, ...rates].map(({ value }) => value);
  const whole = Math.max(...hours);
  if (hasTimedBreak(directions) && lengths.length > 1) {
    const [on = NaN, off = NaN, ...more] =
      hours.length > 2 ? hours.filter((value) => value !== whole) : hours;
    return more.length === 0 && (hours.length === 2 || on + off === whole) ? [on, off] : null;
  }
  const isDaily = has(directions, 'part', 'dailyCount') || only(directions, 'rate').length > rates.length;
  const repeats = has(directions, 'cycle') || rates.length === 1;
  const on = rates.length === 1 ? Number(hours[0]) : Math.min(...hours);
  return isDaily && repeats && hours.length === 2 && on < whole && whole > WEEK_HOURS
    ? [on, whole - on]
    : null;
}

function cycle(directions: Token[], plan: DayPlan): ReadSchedule | null {
  const [cycleOnDays = NaN, cycleOffDays = NaN] =
    cycleHours(directions)?.map((hours) => hours / DAY_HOURS) ?? [];
  const isTaper = has(directions, 'then') && valuesOf(directions, 'mass').length > 1;
  const isSound =
    isWithin(cycleOnDays, MOST_DAYS) &&
    isWithin(cycleOffDays, MOST_DAYS) &&
    !isTaper &&
    !has(directions, 'weekday');
  if (!isSound) return null;
  return cycleOnDays === 1
    ? { type: 'everyNDays', intervalDays: 1 + cycleOffDays, ...plan }
    : { type: 'cycle', cycleOnDays, cycleOffDays, ...plan };
}

function weekly(directions: Token[], plan: DayPlan): ReadSchedule | null {
  const weekdays = valuesOf(directions, 'weekday');
  const rates = longRates(directions);
  if (rates.some(({ value }) => value !== WEEK_HOURS))
    return weekdays.length === 1 ? everyNDays(directions, plan) : null;
  const agrees = rates.every(({ count = weekdays.length }) => count === weekdays.length);
  const isHourly = only(directions, 'rate').some(({ value }) => value < DAY_HOURS);
  return agrees && !isHourly ? { type: 'weekly', weekdays, ...plan } : null;
}

function everyNDays(directions: Token[], plan: DayPlan): ReadSchedule | null {
  const rates = longRates(directions);
  const [hours = NaN, other] = valuesOf(rates, 'rate');
  const intervalDays = hours / DAY_HOURS;
  // "1日1回 隔日" counts the doses of a day, but a bare "daily" contradicts the interval.
  const isContradicted = only(directions, 'rate').some((rate) => !rates.includes(rate) && !rate.count);
  const isOnce = rates.every(({ count = 1, scale }) => count === 1 && scale !== 'month');
  return isOnce && !isContradicted && other === undefined && isWithin(intervalDays, MOST_DAYS)
    ? { type: 'everyNDays', intervalDays, ...plan }
    : null;
}

/** Whether any word is left that could make the drug a non-daily one. */
function mayNotBeDaily(directions: Token[], hasDaysColumn: boolean): boolean {
  const saysDaily = hasDaysColumn || has(directions, 'rate');
  const isLong = ({ scale }: Token): boolean => scale === 'week' || scale === 'month';
  return (
    has(directions, 'notDaily', 'cycle', 'apart') ||
    only(directions, 'period').some(isLong) ||
    (!saysDaily && only(directions, 'span').some(isLong))
  );
}

/** "Every 8 hours if dizzy". "عند النوم" has the same word, but names a time. */
function isConditional(directions: Token[]): boolean {
  const timedLines = only(directions, 'rate', 'dailyCount', 'part').map(({ line }) => line);
  return directions.some(
    (token, index) =>
      is(token, 'if') &&
      timedLines.includes(token.line) &&
      (isUnspaced(token.key) || !is(directions[index + 1], 'part', 'clock', 'meals')),
  );
}

function withinDay(directions: Token[], plan: DayPlan): ReadSchedule | null {
  const hourly = only(directions, 'rate').filter(({ scale, count = 1 }) => scale === 'hour' && count === 1);
  const [intervalHours, other] = valuesOf(hourly, 'rate');
  if (intervalHours === undefined) {
    return directions.some(isDailyRate) || has(directions, 'dailyCount', 'part', 'clock')
      ? { type: 'dailyTimes', ...plan }
      : null;
  }
  const agrees = other === undefined && (plan.perDay === 1 || plan.perDay * intervalHours === DAY_HOURS);
  if (!agrees || !isWithin(intervalHours, MOST_HOURS)) return null;
  return {
    type: 'everyNHours',
    intervalHours,
    perDay: 1,
    parts: plan.parts.slice(0, 1),
    times: plan.times.slice(0, 1),
  };
}

/** A second length on the same line, or a different one on another. The same one again is just the supply. */
function isAnotherStage(length: Token, previous?: Token): boolean {
  return previous !== undefined && (length.line === previous.line || length.value !== previous.value);
}

/** The one schedule that explains all of the directions, if there is one. */
export function scheduleOf(directions: Token[], hasDaysColumn: boolean): ReadSchedule | null {
  const plan = dayPlanOf(directions);
  if (!plan || has(directions, 'unsure')) return null;
  const repeating = cycle(directions, plan);
  if (repeating) return repeating;
  const isInStages =
    lengthsOf(directions).some((length, index, all) => isAnotherStage(length, all[index - 1])) ||
    (has(directions, 'then') && !has(directions, 'stop'));
  if (isInStages || has(directions, 'pause')) return null;
  if (has(directions, 'weekday')) return weekly(directions, plan);
  if (longRates(directions).length > 0) return everyNDays(directions, plan);
  return mayNotBeDaily(directions, hasDaysColumn) || isConditional(directions)
    ? null
    : withinDay(directions, plan);
}
