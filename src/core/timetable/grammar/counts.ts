import { is, numberOf, stating, valueOf, within, type MaybeToken, type Token } from '../text/token';
import { rule, type Step } from './rule';

const UNITS = ['weekUnit', 'monthUnit', 'dayUnit', 'sessionUnit'] as const;
const SHIFT_NAMES = [
  ['a', 'b', 'c', 'd'],
  ['i', 'ii', 'iii', 'iv'],
];

function shiftNumber(token: MaybeToken): number {
  const lettered = Math.max(...SHIFT_NAMES.map((names) => names.indexOf(token?.text ?? ''))) + 1;
  return lettered || valueOf(token, 'number', 'ordinal', 'spelled');
}

function numberedShift(name: MaybeToken): Token | false {
  const number = shiftNumber(name);
  return within(number, 1, 4) && stating({ kind: 'shift', name: String(number) });
}

export const SHIFT_STEPS: Step[] = [
  rule('number|ordinal|spelled:name dot? dayAfter? shiftWord', ({ name, dot, dayAfter, shiftWord }) => {
    const isOrdinal = !is(name, 'number') || !!dot || !!dayAfter || shiftWord?.glued;
    return isOrdinal && !is(shiftWord, 'sessionUnit') && numberedShift(name);
  }),
  rule('shiftWord colon? number|ordinal|plain|am|to:name dayAfter?', ({ name }, { after }) => {
    return !is(after(), 'pm') && numberedShift(name);
  }),
];

/** "For 4 weeks" and "12 sessions", but not "3 sessions a week". */
const length = rule(`number|spelled:count ${UNITS.join('|')}:word`, ({ count, word }, { before, after }) => {
  const unit = UNITS.find((tag) => is(word, tag));
  const neighbours = [before(), after(), after(2)];
  const isRate =
    unit !== 'weekUnit' &&
    numberOf(count) <= 7 &&
    neighbours.some((token) => is(token, 'weekly', 'weekUnit'));
  const labelsDate = is(word, 'dayBefore', 'shortWeekday') && is(after(), 'date', 'number');
  const isLength = within(numberOf(count), 1, 366) && !labelsDate;
  if (!unit || !isLength) return false;
  return isRate || is(before(), 'every') ? [] : stating({ kind: 'length', count: numberOf(count), unit });
});

/** "Sessions: 12" is a length, but "week 2" and "session 3" only number a row. */
const unitThenNumber = rule(
  'weekUnit|sessionUnit:word colon? number',
  ({ word, colon, number }, { before, after }) => {
    if (
      is(after(), 'comma', 'and', 'number', 'dayAfter', 'am', 'pm') ||
      (colon && is(after(), 'dash', 'to', 'dot'))
    )
      return false;
    if (!colon && !is(before(), 'countOf')) return word;
    const unit = is(word, 'weekUnit') ? 'weekUnit' : 'sessionUnit';
    return within(numberOf(number), 1, 366) && stating({ kind: 'length', count: numberOf(number), unit });
  },
);

/** "Visit 1 of 3", whose "of" is a filler. */
const rowOfTotal = rule(
  'sessionUnit number:row number:total',
  ({ sessionUnit, row, total }, { before, after }) => {
    const leadsDate = [after(), after(2)].some((token) => is(token, 'date'));
    return (
      !before() &&
      leadsDate &&
      !is(after(), 'comma', 'and') &&
      numberOf(row) <= numberOf(total) &&
      sessionUnit
    );
  },
);

const placeNumber = rule('place colon? number dayAfter?', ({ place }) => place);

export const COUNT_STEPS: Step[] = [placeNumber, rowOfTotal, length, unitThenNumber];
