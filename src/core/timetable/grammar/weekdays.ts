import { range } from '../../lists';
import {
  is,
  numberOf,
  stating,
  tagged,
  valueOf,
  weekdaysIn,
  within,
  type MaybeToken,
  type Token,
} from '../text/token';
import { DAY_PARTS, runsOn } from './clock';
import { isInChain, isWrittenIn, rule, type Step } from './rule';

const weekdays = (days: number[]): Token => stating({ kind: 'weekdays', days: [...new Set(days)] });

/** Vietnamese and Portuguese count from Sunday, so day 2 is Monday. */
function counted(token: MaybeToken): Token | false {
  return token?.text.length === 1 && within(numberOf(token), 2, 7) && weekdays([numberOf(token) - 1]);
}

/** "2-4-6" and "3-5-7", read before they can pass for a date. */
export const countedTriple = rule(
  'number:first dash|slash|comma|dot? number:second dash|slash|comma|dot|and? number|weekday|shortWeekday:third',
  ({ first, second, third }, around) => {
    const { before, after } = around;
    const last = valueOf(third, 'weekday', 'shortWeekday') === 6 ? '7' : third?.text;
    const digits = `${first?.text}${second?.text}${last}`;
    const goesOn = runsOn(around) || (is(after(), 'comma', 'and') && is(after(2), 'number'));
    const isDayList = is(before(), 'dayBefore') || is(after(), 'monthName', 'monthBefore') || goesOn;
    const isWeekdays = is(before(), 'weekdayBefore') || (isWrittenIn(around, 'vi', 'pt') && !isDayList);
    return (
      ['246', '357'].includes(digits) && isWeekdays && weekdays([...digits].map((digit) => Number(digit) - 1))
    );
  },
);

const countedWeekday = rule(
  ['weekdayBefore colon? number', 'number dot? weekdayAfter'],
  ({ number, weekdayAfter }, { before, after }) => {
    const isOrdinal = weekdayAfter
      ? !weekdayAfter.glued || is(after(), 'sessionUnit', 'weekUnit')
      : is(before(), 'sessionUnit') && is(after(), 'colon');
    return !isOrdinal && counted(number);
  },
);

const moreCountedWeekdays = rule('weekdays comma|dash|slash|and number', (parts, around) => {
  const next =
    isWrittenIn(around, 'vi') && !is(around.after(), 'sessionUnit', 'weekUnit') && counted(parts.number);
  return next && weekdays([...weekdaysIn(parts.weekdays), ...weekdaysIn(next)]);
});

const LABELS = [
  'dialysis',
  'hemo',
  'from',
  'until',
  'stamp',
  'other',
  'cancelled',
  'moved',
  'early',
] as const;

const isLetter = (token: MaybeToken): boolean => is(token, 'plain') && /^[ก-ๆ぀-힣]/.test(token?.text ?? '');

/** A short name keeps its other meanings until a neighbour confirms it. */
const namedWeekday = rule('weekday|shortWeekday:name', ({ name }, { before, after }) => {
  if (!name) return false;
  const sides = [name.glued && isLetter(before()), after()?.glued && isLetter(after())].filter(
    Boolean,
  ).length;
  const isThai = /^[ก-ๆ]/.test(name.text);
  // 日 ends many a label, such as 透析日 and 開始日.
  const endsLabel = name.glued && is(name, 'dayAfter') && (isLetter(before()) || is(before(), ...LABELS));
  const isInsideWord = endsLabel || sides >= (isThai ? 1 : 2);
  const marksDay = is(name, 'dayAfter') && is(before(), 'number');
  // Indonesian "minggu" is Sunday, but a week after a number.
  const countsWeeks = is(name, 'weekUnit') && is(before(), 'number', 'spelled') && is(before(2), 'lasting');
  if (marksDay || countsWeeks || (isInsideWord && !is(name, 'weekday'))) return false;
  const days = [valueOf(name, 'weekday', 'shortWeekday')];
  const token = stating({ kind: 'weekdays', days }, !is(name, 'weekday') || (isThai && isInsideWord));
  return { ...token, meanings: { ...name.meanings, ...token.meanings } };
});

const namedSet = rule('monWedFri|tueThuSat|daily:name', ({ name }, { after }) => {
  if (is(name, 'monWedFri')) return weekdays([1, 3, 5]);
  if (is(name, 'tueThuSat')) return weekdays([2, 4, 6]);
  // "Setiap hari Senin" is every Monday, though "setiap hari" is every day.
  const namesDays =
    is(after(), 'weekday') || (is(after(), 'weekdays') && [2, 3].some((at) => is(after(at), 'weekdays')));
  return namesDays ? tagged('every') : weekdays([1, 2, 3, 4, 5, 6, 7]);
});

/** "Mon-Fri" is five days, but "Mon-Thu" is the usual way to write twice a week. */
const weekdaySpan = rule('weekdays:first dash|to:link weekdays:last', ({ first, link, last }, around) => {
  const [from = 0, to = 0, ...more] = [...weekdaysIn(first), ...weekdaysIn(last)];
  const steps = (to - from + 7) % 7;
  const isSpan = more.length === 0 && !isInChain('weekdays', around) && (is(link, 'to') || steps >= 4);
  return isSpan && weekdays(range(steps + 1).map((step) => ((from + step - 1) % 7) + 1));
});

const weekdayList = rule(
  'weekdays:first comma|dash|slash|dot:link? and? every|dayUnit|at? weekdays:next',
  ({ first, link, and, next }, { after }) => {
    // Without its accents, Vietnamese "from" is spelled like Wednesday.
    const isFrom =
      (is(next, 'from') && is(after(), 'time', 'date', 'dayBefore', 'number', 'weekday')) ||
      (is(first, 'from') && !link && !and && !is(next, 'unsure'));
    const days = [...new Set([...weekdaysIn(first), ...weekdaysIn(next)])];
    const isLinked = !!link || !!and;
    // Two short names side by side can be a surname, such as 水木.
    const isUnsure = !isLinked && days.length < 3 && is(first, 'unsure') && is(next, 'unsure');
    return !isFrom && stating({ kind: 'weekdays', days, inColumns: !isLinked && !next?.glued }, isUnsure);
  },
);

/** Runs once dates have taken their own weekdays. */
export const confirmWeekday = rule('weekdays', ({ weekdays: token }, { before, after }) => {
  if (!token || !is(token, 'unsure')) return false;
  const next = is(after(), 'colon', 'close', 'at', 'dash', 'from') ? after(2) : after();
  const isLabelled =
    weekdaysIn(token).length > 1 && [1, 2, 3, 4].some((at) => is(before(at), 'dialysis', 'dayUnit'));
  const hasOtherUse =
    is(token, 'from') || (is(token, 'weekUnit', 'spelled') && !!before() && !is(before(), 'comma'));
  if (!hasOtherUse && (is(before(), 'every') || isLabelled || is(next, 'time', 'shift', ...DAY_PARTS))) {
    return weekdays(weekdaysIn(token));
  }
  return { ...token, fact: undefined, meanings: { ...token.meanings, weekdays: undefined } };
});

export const WEEKDAY_STEPS: Step[] = [
  countedWeekday,
  moreCountedWeekdays,
  namedWeekday,
  namedSet,
  weekdaySpan,
  weekdayList,
];
