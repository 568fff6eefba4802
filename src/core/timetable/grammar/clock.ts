import { is, numberOf, stating, tagged, within, type MaybeToken, type Token } from '../text/token';
import { rule, writesYearFirst, type Step, type Surroundings } from './rule';

export const DAY_PARTS = ['morning', 'midday', 'afternoon', 'evening'] as const;

/** An unsure time, such as "4h", could also be a duration. */
export function clockTime(hour: MaybeToken, minute = 0, unsure = false): Token | undefined {
  const hours = numberOf(hour);
  if (!Number.isInteger(hours) || hours > 24 || !within(minute, 0, 59)) return undefined;
  const settled = hours > 12 || hour?.text.startsWith('0') === true;
  return stating({ kind: 'time', minutes: (hours % 24) * 60 + minute, settled }, unsure);
}

const duration = (minutes: number): Token => stating({ kind: 'duration', minutes: Math.round(minutes) });
const hasTwoDigits = (token: MaybeToken): boolean => token?.text.length === 2;

/** Whether more digits are joined on, as in a date or a phone number. */
export function runsOn({ after }: Surroundings): boolean {
  return (
    is(after(), 'dot', 'slash', 'colon') && is(after(2), 'number') && !!after()?.glued && !!after(2)?.glued
  );
}

const colonTime = rule('number:hour colon number:minute', ({ hour, colon, minute }, around) => {
  const isTight = colon?.glued && minute?.glued;
  const isOtherNumber = runsOn(around) || is(around.after(), 'clock', 'monthName', 'comma', 'dayAfter');
  const endsDate = hour?.glued && is(around.before(), 'slash') && is(around.before(2), 'number');
  const isTime = isTight || (numberOf(minute) % 15 === 0 && !isOtherNumber);
  return isTime && !endsDate && hasTwoDigits(minute) && clockTime(hour, numberOf(minute));
});

const seconds = rule('time colon number', ({ time, number }) => number?.glued && time);

/** "4 (four) weeks". */
const repeatedNumber = rule('number|spelled:count open number|spelled:again close', ({ count, again }) => {
  return numberOf(count) === numberOf(again) && !is(again, 'shortWeekday') && count;
});

/** The 3.5 of "06:00 3.5", under a heading such as "Hours". */
const decimalCell = rule('time number:whole dot|comma number:tenths', ({ time, whole, tenths }, around) => {
  const isDecimal = tenths?.glued && /^[05]$/.test(tenths.text) && !runsOn(around);
  return isDecimal && [time, tagged('number', numberOf(whole) + numberOf(tenths) / 10)];
});

const dualUnit = rule('dual', ({ dual }) => [tagged('number', 2), dual]);

const fractionOfHours = rule(
  ['number:whole dot|comma number:tenths hours', 'number:whole number:top slash number:bottom hours'],
  ({ whole, tenths, top, bottom }) => {
    const fraction = tenths ? Number(`0.${tenths.text}`) : numberOf(top) / numberOf(bottom);
    const isDecimal = !tenths || (tenths.glued && /^(\d|25|75)$/.test(tenths.text));
    return isDecimal && fraction < 1 && duration((numberOf(whole) + fraction) * 60);
  },
);

const hoursAndHalf = rule('number|spelled:count half hours?', ({ count }) => clockTime(count, 30, true));

const halfPast = rule('halfPast number|spelled:hour', ({ hour }) => clockTime(hour, 30));

/** "7.10" is a time or the 7th of October, so it needs a sign of being a time. */
const dottedTime = rule('number:hour dot number:minute', ({ hour, minute }, around) => {
  const { before, after } = around;
  const continuesDate = hour?.glued && is(before(), 'dot') && is(before(2), 'number');
  if (!minute?.glued || !hasTwoDigits(minute) || continuesDate) return false;
  if (runsOn(around) && !is(after(), 'slash')) return false;
  const couldBeDate = within(numberOf(minute), 1, writesYearFirst(around) ? 31 : 12);
  const isMarked = (token: MaybeToken): boolean => is(token, 'clock', 'am', 'pm');
  const opensSpan = is(after(), 'dash', 'to') && (isMarked(after(5)) || numberOf(after(4)) > 31);
  const closesSpan = is(before(), 'dash', 'to') && is(before(2), 'time');
  const followsDate = is(before(), 'number', 'monthName', 'dot', 'time', 'at') && !is(after(), 'dot');
  const fitsPlace = followsDate && numberOf(minute) % 5 === 0 && !writesYearFirst(around);
  const isRound = numberOf(minute) % 5 === 0 && (numberOf(hour) >= 5 || !is(before(), 'plain'));
  const isTime = (isRound && !couldBeDate) || isMarked(after()) || opensSpan || closesSpan || fitsPlace;
  return isTime && clockTime(hour, numberOf(minute));
});

function hoursOrTime(count: MaybeToken, mark: MaybeToken, minute: number): Token | undefined {
  if (is(mark, 'clock')) return clockTime(count, minute, is(mark, 'hours'));
  return within(numberOf(count), 1, 24) ? duration(numberOf(count) * 60 + minute) : undefined;
}

const hourWithMinutes = rule(
  'number|spelled:hour clock|hours:mark and? number:minute minutes?',
  ({ hour, mark, and, minute, minutes }, around) => {
    const startsNext = runsOn(around) || is(around.after(), 'clock', 'monthName', 'monthAfter', 'dayAfter');
    const isRound = minute?.glued || (numberOf(minute) % 15 === 0 && !and);
    const isMinute = minutes ?? (hasTwoDigits(minute) && isRound && !startsNext);
    return isMinute && hoursOrTime(hour, mark, numberOf(minute));
  },
);

const wholeHour = rule('number|spelled:hour dash? clock|hours:mark half?', (parts, { before, after }) => {
  const { hour, mark, half } = parts;
  const endsDate =
    hour?.glued &&
    is(before(2), 'number') &&
    (is(before(), 'slash') || (before()?.text === before(3)?.text && !!before(2)?.glued));
  // Indonesian "jam" means hours after a number and o'clock before one.
  const labelsNext = is(mark, 'at') && is(after(), 'time', 'number', 'colon');
  const isNamed = is(before(), 'weekdayBefore', 'monthBefore');
  return !endsDate && !labelsNext && !isNamed && hoursOrTime(hour, mark, half ? 30 : 0);
});

const minutesOnly = rule('number minutes', ({ number, minutes }) => {
  return (minutes?.text !== 'm' || numberOf(number) > 31) && duration(numberOf(number));
});

function militaryTime(token: MaybeToken): Token | undefined {
  if (!token || !/^([01]\d|2[0-3])[0-5][05]$/.test(token.text)) return undefined;
  const minutes = Math.floor(numberOf(token) / 100) * 60 + (numberOf(token) % 100);
  return stating({ kind: 'time', minutes, settled: true });
}

/** "0700-1100", read once the years are gone. */
export const fourDigitTime = rule('number', ({ number }, { before, after }) => {
  const follows = is(before(), 'dash', 'to', 'comma', 'colon') ? before(2) : before();
  return (
    (is(follows, 'date', 'weekdays', 'time', 'at', 'from') || is(after(), 'clock')) && militaryTime(number)
  );
});

const trailingClockWord = rule('time clock', ({ time }) => time);

export const CLOCK_STEPS: Step[] = [
  colonTime,
  seconds,
  repeatedNumber,
  dualUnit,
  fractionOfHours,
  hoursAndHalf,
  halfPast,
  dottedTime,
  hourWithMinutes,
  wholeHour,
  minutesOnly,
  trailingClockWord,
  decimalCell,
];
