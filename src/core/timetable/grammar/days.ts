import { dateIn, is, numberOf, stating, weekdaysIn, type MaybeToken, type Token } from '../text/token';
import { DAY_PARTS } from './clock';
import { isDay } from './dates';
import { rule, type Step } from './rule';

/** A day whose month is printed elsewhere. */
const bareDay = (token: MaybeToken): Token => stating({ kind: 'date', day: numberOf(token) });

const isOneWeekday = (token: MaybeToken): boolean => weekdaysIn(token).length === 1 && !is(token, 'from');

const markedDay = rule(['number dayAfter', 'dayBefore colon? number'], ({ number }, { after }) => {
  const isOrdinal = is(after(), 'sessionUnit', 'weekUnit', 'length') && !is(after(), 'weekdays');
  return isDay(number) && !isOrdinal && bareDay(number);
});

const dayLabel = rule('dayBefore date|weekdays:day', ({ day }) => day);

/** The dot of a German ordinal: "11., 13. und 15. Januar". */
const ordinalDot = rule('number|date:day dot', ({ day }, { before, after }) => {
  const isLinked = is(after(), 'comma', 'and', 'to', 'dash', 'slash') || isOneWeekday(before());
  return isLinked && day;
});

const dayBesideWeekday = rule('number', ({ number }, { before, after }) => {
  const weekdayAt = is(after(), 'open') ? 2 : 1;
  const next = is(after(weekdayAt + 1), 'comma', 'dash') ? after(weekdayAt + 2) : after(weekdayAt + 1);
  const isRowNumber = is(next, 'date', 'number');
  const startsItem = !before() || is(before(), 'comma', 'colon', 'and', 'close', 'number');
  const leads = isOneWeekday(after(weekdayAt)) && !isRowNumber && startsItem;
  const follows = isOneWeekday(before()) && !(is(before(2), 'date') && dateIn(before(2))?.month);
  return isDay(number) && (leads || follows) && bareDay(number);
});

const dayStartingRow = rule('number', ({ number }, { before, after }) => {
  const next = is(after(), 'colon', 'dash') ? after(2) : after();
  return !before() && isDay(number) && is(next, 'time', 'shift', ...DAY_PARTS) && bareDay(number);
});

const dateWithWeekday = rule(
  ['date open weekdays close', 'weekdays close|comma|dash|colon|slash|open:link? date', 'date weekdays'],
  ({ date, weekdays }, { before }) => {
    const printed = dateIn(date);
    const isOwn = isOneWeekday(weekdays) && !printed?.weekday && !is(before(), 'every');
    return printed && isOwn && stating({ ...printed, weekday: weekdaysIn(weekdays)[0] });
  },
);

const isListLink = (token: MaybeToken): boolean => is(token, 'comma', 'and', 'dash', 'to', 'slash');

/** The stretches of a line that hold only days, dates and the links between them. */
function runsOfDays(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const countsSomething = is(next, 'plain') && (next?.glued || !is(tokens[index - 1], 'and', 'dash', 'to'));
    if ((isDay(token) && !countsSomething) || is(token, 'date') || isListLink(token))
      runs.at(-1)?.push(token);
    else runs.push([]);
  });
  return runs;
}

/** The numbers that share a month with a date: those before "30 January" and those after "January 20". */
function daysIn(run: Token[]): Token[] {
  const numbers = run.filter(isDay);
  const dates = run.filter((token) => is(token, 'date'));
  if (dates.length === 0)
    return numbers.length >= 3 || (run.some((token) => is(token, 'comma', 'and')) && numbers.length === 2)
      ? numbers
      : [];
  const opens = run.findIndex(
    (token) => is(token, 'date') && !['dayFirst'].includes(dateIn(token)?.order ?? ''),
  );
  const closes = run.findLastIndex((token) => is(token, 'date') && dateIn(token)?.order !== 'monthFirst');
  return run.filter((token, index) => {
    const isRowNumber = index === 0 && is(run[1], 'dash') && !!dateIn(run[2])?.weekday;
    const isBefore = index < closes && (isListLink(run[index + 1]) || numbers.length >= 2) && !isRowNumber;
    const isAfter = opens >= 0 && index > opens && (isListLink(run[index - 1]) || numbers.length >= 2);
    return isDay(token) && (isBefore || isAfter);
  });
}

const dayLists: Step = (tokens) => {
  const days = new Set(runsOfDays(tokens).flatMap(daysIn));
  return tokens.map((token) => (days.has(token) ? bareDay(token) : token));
};

/** "January 11-22, 2027". */
const yearAfterList = rule('date comma? number', ({ date, number }) => {
  const printed = dateIn(date);
  const isYear = /^20[2-9]\d$/.test(number?.text ?? '') && !printed?.year;
  return printed && isYear && stating({ ...printed, year: numberOf(number) });
});

const dateRange = rule(
  ['between date:first and date:last', 'date:first comma|and? dash|to:link until? colon? date:last'],
  ({ first, link, last }, { before, after }) => {
    const [from, to] = [dateIn(first), dateIn(last)];
    const inChain =
      (is(after(), 'dash') && is(after(2), 'date')) || (is(before(), 'dash') && is(before(2), 'date'));
    const isMove = is(before(), 'moved', 'insteadOf') || is(after(), 'moved');
    return from && to && !(inChain && is(link, 'dash')) && !isMove && stating({ kind: 'range', from, to });
  },
);

const dateThenWeekday = rule('date comma|dash|slash|open weekdays', ({ date, weekdays }) => {
  const printed = dateIn(date);
  const isOwn = isOneWeekday(weekdays) && !printed?.weekday;
  return printed && isOwn && stating({ ...printed, weekday: weekdaysIn(weekdays)[0] });
});

export const DAY_STEPS: Step[] = [
  markedDay,
  dayLabel,
  ordinalDot,
  dayBesideWeekday,
  dayStartingRow,
  dateWithWeekday,
  dayLists,
  yearAfterList,
  dateRange,
  dateThenWeekday,
];
