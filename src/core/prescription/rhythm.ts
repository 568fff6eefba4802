import { drop, recast, type Rule, rule } from './rewrite';
import { DAY_HOURS, is, type Token } from './tokens';
import { DAY_PARTS } from './types';

const LENGTH = ['span', 'period'] as const;
const PER = ['per', 'slash'] as const;
const NOON = 12 * 60;

const rate = (period: Token, count?: Token): Token => ({ ...period, kind: 'rate', count: count?.value });
const isOneDay = (token?: Token): boolean => token?.scale === 'day' && token.value === DAY_HOURS;
const isOneUnit = (span: Token): boolean =>
  isOneDay(span) || (span.scale === 'week' && span.value === 7 * DAY_HOURS);

const RATES: Rule[] = [
  // "كل يوم جمعة" is every Friday, not every day.
  rule(['period', 'weekday'], ([day, weekday]) => (day.scale === 'day' ? [weekday] : null)),
  rule(['for', 'per', 'period'], ([, , period]) => [recast('course', period)]),
  rule(['every', LENGTH], ([, length]) => [rate(length)]),
  rule([LENGTH, 'everyAfter'], ([length]) => [rate(length)]),
  rule(['apart', 'span'], ([, span]) => (span.scale === 'day' ? null : [rate(span)])),
  rule(['span', 'apart'], ([span]) => (span.scale === 'day' ? null : [rate(span)])),
  rule([[...PER, 'in'], 'period'], ([, period]) => [rate(period)]),
  // "por semana" is a rate, "لمدة أسبوع" a course.
  rule(['for', 'period'], ([word, period]) => [word.key === 'por' ? rate(period) : recast('course', period)]),
  rule([['for', 'cross'], 'span'], ([, span], { after }) =>
    isOneDay(span) && is(after, 'count') ? null : [recast('course', span)],
  ),
  rule(['span', 'forAfter'], ([span]) => [{ ...recast('course', span), isSupply: true }]),
  // "once in 2 weeks", "1 tablet/8 h", "2 tuần/lần"
  rule(['count', [...PER, 'in'], 'span'], ([count, , span]) => [rate(span, count)]),
  rule([PER, 'span'], ([, span], { before }) =>
    span.scale === 'hour' || !(Number(before?.value) > 1) ? [rate(span)] : null,
  ),
  rule(['span', 'slash', ['times', 'count']], ([span]) => [rate(span)]),
];

const COUNTS: Rule[] = [
  // "1日3回", "2 tuần 1 lần". In "7 days twice daily" the count belongs to what follows.
  rule([LENGTH, 'count'], ([length, count], { after }) => {
    const isTaken = is(after, 'rate') && isOneDay(after) && after?.count === undefined;
    return is(length, 'period') || isOneUnit(length) || (count.value === 1 && !isTaken)
      ? [rate(length, count)]
      : null;
  }),
  rule(['count', ['rate', 'period']], ([count, period], { before }) =>
    period.count === undefined && !(is(before, 'rate') && before?.count === undefined)
      ? [rate(period, count)]
      : null,
  ),
  rule(['rate', 'count'], ([period, count]) => (period.count === undefined ? [rate(period, count)] : null)),
  // "ngày 1 viên", "1日1錠", "2주에 1앰플"
  rule([LENGTH, ['amount', 'mass']], ([length, amount]) =>
    is(length, 'period') || isOneDay(length) ? [rate(length), amount] : null,
  ),
  rule(['split', ['count', 'number']], ([split, count]) => [split, recast('dailyCount', count)]),
  rule(['amount', 'rate'], ([amount, daily], { before }) =>
    isOneDay(daily) && !daily.count && !is(before, 'dailyCount', 'part', 'count')
      ? [recast('total', amount), daily]
      : null,
  ),
  rule(['rate', 'amount'], ([daily, amount]) =>
    isOneDay(daily) && !daily.count ? [daily, recast('total', amount)] : null,
  ),
];

const days = (count: Token): Token => ({ ...recast('span', count, count.value * DAY_HOURS), scale: 'day' });

const BREAKS: Rule[] = [
  // "21 on, 7 off"
  rule(
    [['number', 'span', 'course'], ['comma', 'slash', 'and', 'then'], 'number', 'pause'],
    ([on, , off, pause]) => [on, off, pause],
  ),
  rule([['number', 'span', 'course'], 'number', 'pause'], ([on, off, pause]) =>
    on.scale === 'week' ? null : [is(on, 'number') ? days(on) : on, days(off), pause],
  ),
  // "stop for a week" is a break, where "then stop" only ends a course.
  rule(
    [
      ['stop', 'pause'],
      ['period', 'span', 'course'],
    ],
    ([stop, length]) => [recast('pause', stop), recast('span', length)],
  ),
  rule(['then', ['rate', 'period'], 'pause'], ([then, length, pause]) => [
    then,
    recast('span', length),
    pause,
  ]),
];

function inPartOfDay(clock: Token, part: Token): Token[] {
  const isLate =
    part.value >= DAY_PARTS.indexOf('afternoon') && clock.value < NOON && !clock.key.startsWith('0');
  return [recast('clock', clock, clock.value + (isLate ? NOON : 0)), part];
}

const hourAsClock = (span: Token): Token => ({ ...recast('clock', span, span.value * 60), scale: undefined });

const TIMES_OF_DAY: Rule[] = [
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
  rule(['evening', ['comma', 'open'], 'part'], ([evening, , part]) => [evening, part]),
  rule(['evening', 'amount', 'part'], ([, amount, part], { after }) =>
    DAY_PARTS[part.value] === 'bedtime' && !is(after, 'amount') ? [part, amount] : null,
  ),
  rule(['evening', 'count', 'part'], ([evening, count, part]) => [count, evening, part]),
  rule(['evening'], ([evening], { after }) =>
    is(after, 'part') && DAY_PARTS[Number(after?.value)] === 'bedtime' ? [] : [recast('part', evening)],
  ),
  (tokens) => {
    const partLeads = is(
      tokens.find((token) => is(token, 'part', 'clock')),
      'part',
    );
    const join = partLeads
      ? rule(['part', 'clock'], ([part, clock]) => inPartOfDay(clock, part))
      : rule(['clock', 'part'], ([clock, part]) => inPartOfDay(clock, part));
    return join(tokens);
  },
];

/** Joins quantities into rates ("twice a day"), courses ("for 7 days") and times of day. */
export const RHYTHM_RULES: Rule[] = [
  // "every 2 wccks": an interval whose unit was misread.
  rule(['every', 'number'], ([every]) => [recast('unsure', every)]),
  drop(
    'word',
    'filler',
    'verb',
    'of',
    'release',
    'form',
    'numberWord',
    'start',
    'drugLabel',
    'strengthLabel',
    'header',
    'oclock',
  ),
  ...RATES,
  ...COUNTS,
  ...BREAKS,
  ...TIMES_OF_DAY,
];
