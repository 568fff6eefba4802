import type { Lexicon } from './lexicon';
import { recast, type Rule, rule } from './rewrite';
import { is, type Token, touches } from './tokens';
import { DAY_PARTS, type DayPart } from './types';

const JOIN = ['dash', 'plus'] as const;
export const MOST_TIMES = 6;
const MOST_TABLETS = 4;

function slots(cells: Token[], parts: DayPart[]): Token[] | null {
  const values = cells.map(({ value }) => value);
  // Insulin doses are large, but so are phone numbers and dates: only a zero tells them apart.
  const largest = cells.some(({ key }) => key === '0') ? 99 : MOST_TABLETS;
  if (!values.every((value) => value <= largest)) return null;
  return parts.flatMap((part, index) => {
    const cell = cells[index];
    return cell?.value ? [recast('part', cell, DAY_PARTS.indexOf(part)), recast('amount', cell)] : [];
  });
}

/** "1-0-1" and "1-0-0-1": an amount for each part of the day. */
export const SLOT_RULES: Rule[] = [
  rule(
    ['number', JOIN, 'number', JOIN, 'number', JOIN, 'number', JOIN, 'number'],
    ([first, , , , , , , dash, last]) => (touches(dash, last) ? [recast('unsure', first)] : null),
  ),
  rule(['number', JOIN, 'number', JOIN, 'number', JOIN, 'number'], ([a, , b, , c, , d], { after }) =>
    is(after, 'period') ? null : slots([a, b, c, d], ['morning', 'noon', 'evening', 'bedtime']),
  ),
  rule(['number', JOIN, 'number', JOIN, 'number'], ([a, , b, , c]) =>
    slots([a, b, c], ['morning', 'noon', 'evening']),
  ),
];

/** "3x1" is three doses of one in Indonesia and Germany. Thailand writes the same as "1x3". */
export function timesByAmount({ customs: { timesIn2x1 } }: Lexicon): Rule {
  return rule(['number', 'cross', 'number'], ([first, , second], { after }) => {
    if (is(after, 'period', 'times', 'pack') || first.value > MOST_TIMES) return null;
    if (is(after, 'unit') || after?.doseUnit === 'mL' || after?.doseUnit === 'drop')
      return [recast('dailyCount', first), second];
    if (second.value > MOST_TIMES) return null;
    if (timesIn2x1 === 'second' || (timesIn2x1 === 'larger' && first.value <= 1))
      return [recast('dailyCount', second), first];
    const isClear = timesIn2x1 === 'first' || second.value <= 1 || is(after, 'form');
    return isClear ? [recast('dailyCount', first), second] : [recast('unsure', first)];
  });
}
