import { recast, type Rule, rule } from './rewrite';
import { DAY_HOURS, has, is, only, type Token } from './tokens';
import { DAY_PARTS } from './types';

export const NOON = 12 * 60;

function inPartOfDay(clock: Token, part: Token): Token[] {
  const isLate =
    part.value >= DAY_PARTS.indexOf('afternoon') && clock.value < NOON && !clock.key.startsWith('0');
  return [recast('clock', clock, clock.value + (isLate ? NOON : 0)), part];
}

export const asLunch = (token: Token): Token => recast('part', token, DAY_PARTS.indexOf('noon'));
export const asMorning = (token: Token): Token => recast('part', token, DAY_PARTS.indexOf('morning'));
const hourAsClock = (span: Token): Token => ({ ...recast('clock', span, span.value * 60), scale: undefined });

/** "8 giờ tối" and "晚上8点" are 20:00. */
function placeClocks(tokens: Token[]): Token[] {
  const partLeads = is(
    tokens.find((token) => is(token, 'part', 'clock')),
    'part',
  );
  const join = partLeads
    ? rule(['part', 'clock'], ([part, clock]) => inPartOfDay(clock, part))
    : rule(['clock', 'part'], ([clock, part]) => inPartOfDay(clock, part));
  return join(tokens);
}

/** "En ayunas" is the morning, unless it describes a dose that has another time. */
export const fastingAsMorning: Rule = (tokens) =>
  rule(['fasting'], ([fasting], { after }) =>
    is(after, 'and') ||
    (is(after, 'comma') && only(tokens, 'number', 'amount').length > 1) ||
    !has(tokens, 'part', 'evening', 'clock')
      ? [asMorning(fasting)]
      : [],
  )(tokens);

/** Settles which parts of the day and which clock times are named. */
export const TIME_OF_DAY_RULES: Rule[] = [
  // "à 8 h et 20 h". "2 hours after food" is too short to be a time of day.
  rule(['span'], ([span], { before, after }) => {
    const isListed =
      is(before, 'to', 'at', 'part', 'evening', 'and', 'dash', 'open') ||
      is(after, 'part', 'evening', 'and', 'dash');
    return span.scale === 'hour' && span.value > 4 && span.value < DAY_HOURS && isListed
      ? [hourAsClock(span)]
      : null;
  }),
  rule(
    [
      ['to', 'at', 'per', 'in', 'for', 'every'],
      ['part', 'evening'],
    ],
    ([, part]) => [part],
  ),
  // "comida" is lunch beside another meal, and any food otherwise.
  rule(['part', ['and', 'comma', 'dash'], 'lunchOrMeal'], ([part, , lunch]) => [part, asLunch(lunch)]),
  rule(['lunchOrMeal', 'and', 'part'], ([lunch, , part]) => [asLunch(lunch), part]),
  rule(['evening', ['comma', 'open'], 'part'], ([evening, , part]) => [evening, part]),
  rule(['evening', 'amount', 'part'], ([, amount, part], { after }) =>
    DAY_PARTS[part.value] === 'bedtime' && !is(after, 'amount') ? [part, amount] : null,
  ),
  rule(['evening', 'count', 'part'], ([evening, count, part]) => [count, evening, part]),
  rule(['evening'], ([evening], { after }) =>
    is(after, 'part') && DAY_PARTS[Number(after?.value)] === 'bedtime' ? [] : [recast('part', evening)],
  ),
  placeClocks,
];
