import {
  dateIn,
  is,
  numberOf,
  stating,
  tagged,
  valueOf,
  within,
  type MaybeToken,
  type PrintedDate,
  type Token,
} from '../text/token';
import { DAY_PARTS } from './clock';
import { isWrittenIn, rule, writesYearFirst, type Setting, type Step, type Surroundings } from './rule';

const BUDDHIST_ERA = -543;
const MINGUO_ERA = 1911;

function yearOf(token: MaybeToken, setting: Setting): number {
  if (is(token, 'year')) return valueOf(token, 'year');
  const printed = numberOf(token);
  if (printed >= 2400) return printed + BUDDHIST_ERA;
  if (printed >= 1000) return printed;
  if (printed >= 100) return printed + MINGUO_ERA;
  return printed >= 60 && isWrittenIn(setting, 'th') ? 2500 + printed + BUDDHIST_ERA : 2000 + printed;
}

const isFullYear = (token: MaybeToken): boolean =>
  is(token, 'year') || /^(14|19|20|24|25)\d\d$/.test(token?.text ?? '');

const isNearYear = (token: MaybeToken, setting: Setting): boolean =>
  Math.abs(yearOf(token, setting) - setting.thisYear) <= 1;

export function isDay(token: MaybeToken): boolean {
  return within(valueOf(token, 'number'), 1, 31) && within(token?.text.length ?? 0, 1, 2);
}

function date(day: MaybeToken, month: number, order: PrintedDate['order'], year?: number): Token | false {
  const hasMonth = within(month, 1, order === 'unknown' && numberOf(day) <= 12 ? 31 : 12);
  return isDay(day) && hasMonth && stating({ kind: 'date', day: numberOf(day), month, year, order });
}

const phoneNumber = rule('number dot:first number dot:second number:third dot number:last', (parts) => {
  return Object.values(parts).every((part) => part?.glued) && !isFullYear(parts.third) && tagged('plain');
});

const eraYear = rule('era number', ({ era, number }) =>
  tagged('year', valueOf(era, 'era') + numberOf(number)),
);

const markedYear = rule('number|year:year yearMark', ({ year }, around) => {
  const isYear = isFullYear(year) || (writesYearFirst(around) && is(around.after(), 'number'));
  return isYear && tagged('year', yearOf(year, around));
});

const threeNumbers = rule(
  'number|year:first slash|dot|dash:left number:second slash|dot|dash:right number|year:third',
  ({ first, left, second, right, third }, around) => {
    if (left?.text !== right?.text) return false;
    const isShort = first?.text.length === 3 || (writesYearFirst(around) && !isFullYear(third));
    if (isFullYear(first) || (isShort && isNearYear(first, around))) {
      return date(third, numberOf(second), 'monthFirst', yearOf(first, around));
    }
    const next = around.after();
    const isDayList = is(next, 'monthName') || (next?.glued && is(next, 'slash'));
    const hasYear = isFullYear(third) || (third?.glued && third.text.length === 2 && !isDayList);
    return hasYear && date(first, numberOf(second), 'unknown', yearOf(third, around));
  },
);

const numberedMonth = rule(
  ['number monthAfter', 'monthBefore colon? number'],
  ({ number, monthAfter }, { after }) => {
    // In the row "11 月 9:00", 月 is Monday.
    const isWeekday = is(monthAfter, 'shortWeekday') && is(after(), 'time');
    return within(numberOf(number), 1, 12) && !isWeekday && tagged('monthName', numberOf(number));
  },
);

/** Without one of these beside it, "5.1" is a lab value. */
function looksLikeDate(second: MaybeToken, { before, after }: Surroundings): boolean {
  const isLinked =
    !before() || [before(), after()].some((token) => is(token, 'from', 'to', 'dash', 'comma', 'and'));
  const hasWeekday = [before(), after(), after(2)].some((token) => is(token, 'weekday', 'shortWeekday'));
  return hasWeekday || is(after(), 'dot', 'time') || (isLinked && second?.text.length === 2);
}

const twoNumbers = rule(
  'number:first slash|dot|dash:mark number:second',
  ({ first, mark, second }, around) => {
    const { before, after } = around;
    if (is(before(), 'weekdayBefore') || (is(after(), 'monthName') && !is(after(), 'shortWeekday')))
      return false;
    if (is(mark, 'dot') && !second?.glued && !is(after(), 'dot', 'open')) return false;
    if (is(mark, 'dot') && !looksLikeDate(second, around)) return false;
    if (is(mark, 'dash')) {
      const isPadded = first?.text.length === 2 && second?.text.length === 2 && second.glued;
      const startsRow =
        is(after(), 'time', 'weekday', 'shortWeekday', 'open', ...DAY_PARTS) && !is(before(), 'monthName');
      const endsRange = is(before(), 'dash', 'to') && is(before(2), 'date');
      if (!isPadded || !(startsRow || endsRange)) return false;
    }
    const isAlwaysOpen = first?.text === '24' && second?.text === '7';
    return !isAlwaysOpen && date(first, numberOf(second), 'unknown');
  },
);

const dayThenMonth = rule(
  'number:day dayAfter|dot? dash|slash|monthUnit|from:link? monthName',
  ({ day, link, monthName }, { before, after, ...setting }) => {
    // The number belongs to something else in "3 Jan 15, 2027" and in "Jan 11 - Feb 5".
    const dayFollows = isDay(after()) && !is(after(2), 'dash', 'to', 'am', 'pm', 'midday');
    const isRowNumber = dayFollows && !link && !before() && !isNearYear(after(), setting);
    const isTaken = is(before(), 'monthName') && isDay(after());
    const isMonthFirst = (isRowNumber && setting.languages[0] === 'en') || isTaken;
    const isNumbered = !monthName?.text && writesYearFirst(setting);
    const isWeekday = is(monthName, 'shortWeekday') && (is(after(), 'date') || is(after(2), 'monthName'));
    return (
      !isMonthFirst && !isNumbered && !isWeekday && date(day, valueOf(monthName, 'monthName'), 'dayFirst')
    );
  },
);

const monthThenDay = rule('monthName dash|slash? number:day dayAfter?', ({ monthName, day }, setting) => {
  const isUsual = !is(monthName, 'shortWeekday') || setting.languages[0] === 'en';
  return isUsual && date(day, valueOf(monthName, 'monthName'), 'monthFirst');
});

const dateWithYear = rule(
  ['year date', 'date comma|dash|slash|yearMark:link? number|year:year'],
  ({ date: token, link, year }, around) => {
    const printed = dateIn(token);
    if (!printed || printed.year !== undefined) return false;
    const isLinked = !link || (link.glued && !is(link, 'comma'));
    const isShortYear = printed.order === 'dayFirst' && isLinked && isNearYear(year, around);
    return (isFullYear(year) || isShortYear) && stating({ ...printed, year: yearOf(year, around) });
  },
);

/** The dot that ends "11.01." or "2027. 1. 12." does not end a sentence. */
const closingDot = rule('date dot', ({ date: token }, setting) => {
  const printed = dateIn(token);
  return (writesYearFirst(setting) || (printed?.order === 'unknown' && !printed.year)) && token;
});

const monthWithYear = rule(
  [
    'year monthName:month',
    'monthName:month comma|dash|slash|yearMark? number|year:year',
    'number:month slash|dot number:year',
    'number:year slash|dot|dash number:month',
  ],
  ({ month: name, year }, around) => {
    const month = valueOf(name, 'monthName', 'number');
    const isReference =
      is(name, 'number') && [around.before(), around.after()].some((t) => is(t, 'slash', 'dash'));
    const isMonth = isFullYear(year) && within(month, 1, 12) && !isReference;
    return isMonth && stating({ kind: 'month', month, year: yearOf(year, around) });
  },
);

/** A short name alone is too often another word. */
const bareMonth = rule('monthName', ({ monthName }, { before, after }) => {
  const isShort = within(monthName?.text.length ?? 0, 1, 3);
  const isHeading = !before() && (!after() || is(after(), 'colon')) && !is(monthName, 'shortWeekday');
  return (!isShort || isHeading) && stating({ kind: 'month', month: valueOf(monthName, 'monthName') });
});

export const DATE_STEPS: Step[] = [
  phoneNumber,
  eraYear,
  markedYear,
  threeNumbers,
  twoNumbers,
  numberedMonth,
  dayThenMonth,
  monthThenDay,
  dateWithYear,
  closingDot,
  monthWithYear,
  bareMonth,
];
