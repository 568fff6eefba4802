import type { Lexicon } from './lexicon';
import { dayRange } from './quantities';
import { drop, recast, type Rule, rule } from './rewrite';
import { DAY_HOURS, has, is, type Token, touches, WEEK_HOURS } from './tokens';

const LENGTH = ['span', 'period'] as const;
const PER = ['per', 'slash'] as const;

const rate = (period: Token, count?: Token): Token => ({ ...period, kind: 'rate', count: count?.value });
const isOneDay = (token?: Token): boolean => token?.scale === 'day' && token.value === DAY_HOURS;
const isOneUnit = (span: Token): boolean =>
  isOneDay(span) || (span.scale === 'week' && span.value === WEEK_HOURS);

const RATES: Rule[] = [
  // "كل يوم جمعة" is every Friday, not every day.
  rule(['period', 'weekday'], ([day, weekday]) => (day.scale === 'day' ? [weekday] : null)),
  rule(['for', 'per', 'period'], ([, , period]) => [recast('course', period)]),
  rule(['every', LENGTH], ([, length]) => [rate(length)]),
  // Hours with no number have lost it to a misreading.
  rule([LENGTH, 'everyAfter'], ([length]) => [
    is(length, 'period') && length.scale === 'hour' ? recast('unsure', length) : rate(length),
  ]),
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
  rule(['span', PER, ['times', 'count']], ([span]) => [rate(span)]),
];

const COUNTS: Rule[] = [
  rule(['upTo', ['count', 'amount', 'rate']], ([limit]) => [recast('unsure', limit)]),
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
  // "1정씩 3회 30일분"
  rule(['amount', 'count', 'course'], ([amount, count, supply]) =>
    supply.isSupply && supply.scale === 'day' ? [amount, recast('dailyCount', count), supply] : null,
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

/** "21 jours sur 28", "3 weeks out of 4", "1 jour sur 3". */
function outOf(on: Token, whole: Token): Token[] {
  const unit = on.scale === 'week' ? WEEK_HOURS : DAY_HOURS;
  const every = rate(is(whole, 'span') ? whole : { ...on, value: whole.value * unit });
  if (isOneDay(on)) return [every];
  return isOneUnit(on) ? [on, every] : [on, every, recast('pause', whole)];
}

/** A break with no unit has that of the time on, unless that would make it the longer of the two. */
function onAndOff(on: Token, off: Token, pause: Token): Token[] | null {
  if (on.scale === 'day') return [on, days(off), pause];
  const weeks = recast('span', on, off.value * WEEK_HOURS);
  return on.scale === 'week' && weeks.value < on.value ? [on, weeks, pause] : null;
}

const BREAKS: Rule[] = [
  rule(
    [
      ['span', 'course'],
      ['outOf', 'slash'],
      ['number', 'span'],
    ],
    ([on, , whole]) => outOf(on, whole),
  ),
  rule([['span', 'course'], 'outOf'], ([on]) => [recast('unsure', on)]),
  // "21 on, 7 off"
  rule(
    [['number', 'span', 'course'], ['comma', 'slash', 'and', 'then'], 'number', 'pause'],
    ([on, , off, pause]) => [on, off, pause],
  ),
  rule([['number', 'span', 'course'], 'number', 'pause'], ([on, off, pause]) =>
    onAndOff(is(on, 'number') ? days(on) : on, off, pause),
  ),
  // "21 días y descansar 7"
  rule([['span', 'course'], ['comma', 'and', 'then'], ['stop', 'pause'], 'number'], ([on, , stop, off]) =>
    onAndOff(on, off, recast('pause', stop)),
  ),
  // "du 1er au 21e jour, puis 7 jours d'arrêt"
  rule(['number', 'to', 'span'], ([first, , last]) =>
    dayRange(last, first, recast('number', last, last.value / DAY_HOURS)),
  ),
  rule(['then', 'span', 'stop'], ([then, span, stop]) => [then, span, recast('pause', stop)]),
  // "stop for a week" is a break, where "then stop" only ends a course.
  rule(
    [
      ['stop', 'pause'],
      ['period', 'span', 'course'],
    ],
    ([stop, length]) => [recast('pause', stop), recast('span', length)],
  ),
  rule(['stop', ['for', 'number']], ([stop]) => [recast('pause', stop)]),
  rule(['then', ['rate', 'period'], 'pause'], ([then, length, pause]) => [
    then,
    recast('span', length),
    pause,
  ]),
];

/** "2 ngày 1 viên" is one every 2 days, but "7 Tage 1x" is one for 7 days. */
function leadingSpans({ customs }: Lexicon): Rule {
  if (!customs.intervalFirst)
    return rule(['span', 'count'], ([span, count]) =>
      isOneDay(span) ? null : [recast('course', span), count],
    );
  return (tokens) =>
    rule(['span', 'amount'], ([span, amount]) =>
      span.scale === 'hour' || has(tokens, 'rate', 'dailyCount', 'pause', 'stop')
        ? null
        : [rate(span), amount],
    )(tokens);
}

const NOISE: Rule[] = [
  // "every 2 wccks": an interval whose unit was misread.
  rule(['every', 'number'], ([every]) => [recast('unsure', every)]),
  // "on days 1, 8 and 15"
  rule(['period', 'number', ['comma', 'and']], ([day]) =>
    day.scale === 'day' ? [day, recast('notDaily', day)] : null,
  ),
  // The 주 of 자몽주스 is not a week.
  rule(['word', 'period', 'word'], ([before, syllable, after]) =>
    /^[주월]$/.test(syllable.key) && touches(before, syllable) && touches(syllable, after) ? [] : null,
  ),
  drop('word', 'filler', 'verb', 'of', 'release', 'form', 'numberWord', 'oclock'),
  drop('start', 'drugLabel', 'strengthLabel', 'header'),
];

/** Joins quantities into rates ("twice a day"), courses ("for 7 days") and breaks. */
export function rhythmRules(lexicon: Lexicon): Rule[] {
  return [...NOISE, ...RATES, leadingSpans(lexicon), ...COUNTS, ...BREAKS];
}
