import {
  dateIn,
  is,
  mentions,
  numberOf,
  stating,
  tagged,
  weekdaysIn,
  type MaybeToken,
  type Token,
} from '../text/token';
import { DAY_PARTS } from './clock';
import { isDay } from './dates';
import { isInChain, rule, type Step } from './rule';

/** A day whose month is printed elsewhere. */
const bareDay = (token: MaybeToken): Token => stating({ kind: 'date', day: numberOf(token) });

const isOneWeekday = (token: MaybeToken): boolean => weekdaysIn(token).length === 1 && !is(token, 'from');

const markedDay = rule(['number dayAfter', 'dayBefore colon? number'], ({ number }, { after }) => {
  const isOrdinal = is(after(), 'sessionUnit', 'weekUnit', 'length') && !is(after(), 'weekdays');
  return isDay(number) && !isOrdinal && bareDay(number);
});

/** In a calendar's row, "1* 2 3* 4", only the marked days count. */
const tickedDays: Step = (tokens) => {
  const isTick = (token: MaybeToken): boolean => is(token, 'tick', 'hemo', 'dialysis') || token?.text === 'x';
  const numbers = tokens.filter(isDay);
  const isCalendarRow =
    numbers.length >= 4 &&
    numbers.every((token, index) => numberOf(token) === numberOf(numbers[0]) + index) &&
    !mentions(tokens, 'comma', 'and', 'date');
  if (!isCalendarRow) return tokens;
  const ticksLead = tokens.some((token, at) => isTick(token) && !token.glued && tokens[at + 1]?.glued);
  return tokens.flatMap((token, at) => {
    if (!isDay(token)) return token;
    return isTick(tokens[at + (ticksLead ? -1 : 1)]) || is(tokens[at - 1], 'open') ? bareDay(token) : [];
  });
};

const dayLabel = rule('dayBefore date|weekdays:day', ({ day }) => day);

/** The dot of a German ordinal: "11., 13. und 15. Januar". */
const ordinalDot = rule('number|date:day dot', ({ day }, { before, after }) => {
  const isLinked =
    is(after(), 'comma', 'and', 'to', 'dash', 'slash') || [before(), after()].some(isOneWeekday);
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

/** "2 - 13/01 7:00" is the second row, not a range from the 2nd. */
const rowNumber = rule('number dash date', ({ dash, date }, { before, after }) => {
  const isRow =
    !!dateIn(date)?.weekday || (!dash?.glued && [after(), after(2)].some((token) => is(token, 'time')));
  return !before() && isRow && date;
});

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

/** The numbers that share a month: a bare list, those before "30 January" and those after "January 20". */
function daysIn(run: Token[]): Token[] {
  const numbers = run.filter(isDay);
  const isList = numbers.length >= (mentions(run, 'comma', 'and', 'date') ? 2 : 3);
  if (!mentions(run, 'date')) return isList ? numbers : [];
  const opens = run.findIndex((token) => is(token, 'date') && dateIn(token)?.order !== 'dayFirst');
  const closes = run.findLastIndex((token) => is(token, 'date') && dateIn(token)?.order !== 'monthFirst');
  return run.filter((token, index) => {
    const isBefore = index < closes && (isList || isListLink(run[index + 1]));
    const isAfter = opens >= 0 && index > opens && (isList || isListLink(run[index - 1]));
    // A number on each side of a date, with no link, is a row's number and its chair.
    const isCell = !run.some(isListLink) && dateIn(run[closes])?.order === 'unknown';
    return isDay(token) && (isBefore || isAfter) && !isCell;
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
  ['between date:first and date:last', 'date:first comma|and? dash|to:link until|dayAfter? colon? date:last'],
  ({ first, link, last }, around) => {
    const [from, to] = [dateIn(first), dateIn(last)];
    const isList = is(link, 'dash') && isInChain('date', around);
    const isMove =
      is(around.before(), 'moved', 'insteadOf') || [1, 2].some((at) => is(around.after(at), 'moved'));
    return from && to && !isList && !isMove && stating({ kind: 'range', from, to });
  },
);

const dateThenWeekday = rule('date comma|dash|slash|open weekdays', ({ date, weekdays }) => {
  const printed = dateIn(date);
  const isOwn = isOneWeekday(weekdays) && !printed?.weekday;
  return printed && isOwn && stating({ ...printed, weekday: weekdaysIn(weekdays)[0] });
});

const negatedDate = rule('not date', ({ date }) => [tagged('except'), date]);

export const DAY_STEPS: Step[] = [
  tickedDays,
  markedDay,
  dayLabel,
  ordinalDot,
  dayBesideWeekday,
  dayStartingRow,
  dateWithWeekday,
  rowNumber,
  dayLists,
  yearAfterList,
  dateRange,
  dateThenWeekday,
  negatedDate,
];
