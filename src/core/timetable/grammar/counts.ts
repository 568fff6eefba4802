import { is, numberOf, stating, valueOf, within, type MaybeToken } from '../text/token';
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

function shiftRule(pattern: string): Step {
  return rule(pattern, ({ name }) => {
    const number = shiftNumber(name);
    return within(number, 1, 5) && stating({ kind: 'shift', name: String(number) });
  });
}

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

/** "Week 2" and "session 3" number a row. */
const rowLabel = rule('weekUnit|sessionUnit:word number', ({ word }, { after }) => {
  return !is(after(), 'comma', 'and', 'number', 'dayAfter') && word;
});

export const COUNT_STEPS: Step[] = [
  shiftRule('shiftWord colon? number|ordinal|plain|am|to:name dayAfter?'),
  shiftRule('number|ordinal|spelled:name dot? dayAfter? shiftWord'),
  length,
  rowLabel,
];
