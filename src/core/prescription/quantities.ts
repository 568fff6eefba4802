import { cellOf } from './columns';
import { drop, recast, type Rule, rule } from './rewrite';
import { MOST_TIMES } from './shorthand';
import { NOON } from './timesOfDay';
import { DAY_HOURS, is, type Token, touches, WEEK_HOURS } from './tokens';

const NUMERAL = ['number', 'numberWord'] as const;
const LINK = ['dash', 'to', 'or'] as const;

function clockOf(token: Token): Token {
  if (is(token, 'clock')) return token;
  const [hours, minutes = '0'] = token.key.split('.');
  return recast('clock', token, 60 * Number(hours) + Number(minutes));
}

export function dayRange(day: Token, first: Token, last: Token): Token[] | null {
  return day.scale === 'day'
    ? [recast('course', day, (last.value - first.value + 1) * DAY_HOURS), recast('cycle', day)]
    : null;
}

const LABELS: Rule[] = [
  // "Trưa: -" and "Trưa: ... viên" are left empty on a printed form.
  rule([['part', 'evening'], 'colon', ['dash', 'gap']], (_, { after }) =>
    is(after, ...NUMERAL, 'verb') ? null : [],
  ),
  rule([['part', 'evening'], 'colon'], (_, { after }) => (is(after, 'part', 'evening') ? [] : null)),
  drop('colon', 'mark'),
  // "01 (um) comprimido"
  rule([NUMERAL, 'open', NUMERAL, 'close'], ([count, , again]) =>
    count.value === again.value ? [count] : null,
  ),
  rule([['amountColumn', 'countColumn', 'daysColumn'], 'number'], ([label, cell], { after }) =>
    is(after, 'period', 'form') ? null : cellOf(label, cell),
  ),
  // "Sáng: 1  Trưa: 0"
  rule([['part', 'evening'], 'number'], ([, amount]) => (amount.value === 0 ? [] : null)),
  // "Qty 30 tablets"
  rule(['quantity', 'number', 'form'], ([label, , form]) => [form, recast('gap', label)]),
  rule(['quantity', 'number'], ([label], { after }) =>
    is(after, 'period') && after?.scale !== 'day' ? null : [recast('gap', label)],
  ),
];

const CLOCKS: Rule[] = [
  rule(
    [
      ['number', 'clock'],
      ['am', 'pm'],
    ],
    ([time, half]) => [recast('clock', time, (clockOf(time).value % NOON) + (is(half, 'pm') ? NOON : 0))],
  ),
  rule(['number', 'and', 'number', 'oclock'], ([first, , second]) => [clockOf(first), clockOf(second)]),
  rule(['number', 'oclock'], ([time]) => [clockOf(time)]),
  // Without a number, 時 is "when".
  rule(['word', 'oclock'], ([, when]) => (/[时時]/.test(when.key) ? [recast('if', when)] : null)),
  rule(['at', 'number', 'period'], ([, time, hour]) => (hour.scale === 'hour' ? [clockOf(time)] : null)),
  rule(['at', 'number'], ([, time], { after }) =>
    is(after, 'form', 'unit', 'times', 'minute', 'period') || (is(after, 'dash') && touches(time, after))
      ? null
      : [clockOf(time)],
  ),
  // "jam 20.00"
  rule(['period', 'number'], ([hour, time], { before }) =>
    hour.scale === 'hour' && !is(before, ...NUMERAL, 'clock', 'every') ? [clockOf(time)] : null,
  ),
  rule(['clock', ['and', 'comma'], 'number'], ([first, , second], { after }) =>
    /\.\d\d$/.test(second.key) || (second.value > 12 && is(after, 'gap', 'end'))
      ? [first, clockOf(second)]
      : null,
  ),
  rule([['am', 'pm']], ([half]) => [recast('part', half, is(half, 'am') ? 0 : 3)]),
];

const RANGES: Rule[] = [
  // "1일 1회 / 30일": a slash with room around it separates, and does not mean "per".
  rule(['slash', 'number', 'period'], ([slash, count, period]) =>
    slash.end < count.start && count.value > 1 && period.scale === 'day'
      ? [recast('gap', slash), count, period]
      : null,
  ),
  // "12/12 h", "de 8 em 8 horas"
  rule([NUMERAL, ['slash', 'in'], NUMERAL, 'period'], ([first, , second, period]) =>
    first.value === second.value ? [recast('rate', period, first.value * period.value)] : null,
  ),
  // "days 1-21", "del día 1 al día 21"
  rule(['period', 'number', LINK, 'period', 'number'], ([day, first, , , last]) =>
    dayRange(day, first, last),
  ),
  rule(['period', 'number', LINK, 'number'], ([day, first, , last], { after }) =>
    is(after, 'times', 'form', 'unit', 'cross') ? null : dayRange(day, first, last),
  ),
  // "1-2 tablets" leaves only the amount open, "4-6 hours" the whole schedule.
  rule([NUMERAL, LINK, NUMERAL], ([first, , last], { after }) => {
    const isRange =
      first.value < last.value && is(after, 'form', 'unit', 'period', 'hourly', 'times', 'cross');
    return isRange ? [recast('number', first, NaN)] : null;
  }),
  rule(['count', LINK, 'count'], ([first]) => [recast('unsure', first)]),
  // "for 5/7" and "x 2/52" are five days and two weeks.
  rule([['for', 'cross', 'every'], 'number', 'slash', 'number'], ([lead, count, , base]) => {
    if (base.value === 7) return [lead, { ...recast('span', count, count.value * DAY_HOURS), scale: 'day' }];
    return base.value === 52
      ? [lead, { ...recast('span', count, count.value * WEEK_HOURS), scale: 'week' }]
      : null;
  }),
];

const COUNTED: Rule[] = [
  // 分2 divides a day's amount, while the 分 of 14日分 and 30分 follows its number.
  rule(['forAfter', 'number'], ([split, count], { before, after }) =>
    split.key === '分' && !is(before, 'period', 'number') && !is(after, 'period', 'form')
      ? [recast('split', split), recast('dailyCount', count)]
      : null,
  ),
  rule(['number', ['minute', 'forAfter', 'pack']], () => []),
  // "aux 4 semaines"
  rule(['everyCounted'], ([word], { after }) => [recast(is(after, ...NUMERAL) ? 'every' : 'filler', word)]),
  // "jeden 2. Tag", "28-day", "12-weekly"
  rule(['every', 'number', 'end', 'period'], ([every, count, , period]) => [every, count, period]),
  rule([NUMERAL, 'dash', ['period', 'rate', 'hourly']], ([count, dash, period]) =>
    touches(count, dash) && touches(dash, period)
      ? is(period, 'rate') && period.value === WEEK_HOURS
        ? [recast('rate', period, count.value * period.value)]
        : [count, period]
      : null,
  ),
  // "2.d.d."
  rule(['number', 'end', 'times'], ([count, , times]) => [count, times]),
  // A number in words that the lists lack: "every nineteen days", 二十三天.
  rule([['every', 'numberWord'], ['word', 'numberWord'], 'period'], ([lead, count, period]) =>
    is(lead, 'every') === is(count, 'word') ? [lead, recast('span', period, NaN)] : null,
  ),
  rule([NUMERAL, 'period'], ([count, period]) => [recast('span', period, count.value * period.value)]),
  rule([NUMERAL, 'hourly'], ([count, hourly]) => [{ ...recast('rate', hourly, count.value), scale: 'hour' }]),
  // "3 weekly" is every three weeks to some, and three a week to others.
  rule([NUMERAL, 'rate'], ([count, rate], { before }) => {
    if (rate.key !== 'weekly' || count.value === 1 || is(before, 'dailyCount', 'cross')) return null;
    return [count.value > 7 ? recast('rate', rate, count.value * rate.value) : recast('unsure', rate)];
  }),
  // "every other Monday", "every second morning"
  rule(['every', NUMERAL, ['weekday', 'part', 'evening']], ([every, count, day]) => [
    { ...recast('rate', every, count.value * (is(day, 'weekday') ? WEEK_HOURS : DAY_HOURS)), scale: 'day' },
    day,
  ]),
  rule([NUMERAL, 'times'], ([count]) => [recast('count', count)]),
  // "วันละครั้ง" leaves out the one.
  rule([['everyAfter', 'span'], 'times'], ([lead, times]) =>
    touches(lead, times) ? [lead, recast('count', times, 1)] : null,
  ),
  rule([NUMERAL, 'andHalf'], ([count]) => [recast('number', count, count.value + 0.5)]),
  rule([NUMERAL, 'form'], ([count, form]) => [recast('amount', form, count.value)]),
  rule(['amount', 'andHalf'], ([amount], { after }) => [
    recast('amount', amount, is(after, 'form') ? NaN : amount.value + 0.5),
  ]),
  // 一片半
  rule(['amount', 'numberWord'], ([amount, half]) =>
    half.value < 1 ? [recast('amount', amount, NaN)] : null,
  ),
  rule([NUMERAL, ['unit', 'otherUnit']], ([count, unit]) => [recast('mass', unit, count.value * unit.value)]),
  rule(['number', 'cross'], ([count], { after }) => {
    const isPackSize = count.value > MOST_TIMES || (is(after, 'amount') && Number(after?.value) > MOST_TIMES);
    return isPackSize || is(after, 'span', 'number') ? null : [recast('count', count)];
  }),
  // "1 cp x 3/j"
  rule(['cross', 'number'], ([, count], { after }) =>
    is(after, 'slash', 'per', 'rate') ? [recast('count', count)] : null,
  ),
  // "tab I", "قرص واحد"
  rule(['form', NUMERAL], ([form, count]) =>
    touches(form, count) || (is(count, 'number') && count.value > 1)
      ? null
      : [recast('amount', form, count.value)],
  ),
  // "3x1", "take one", "and two at night"
  rule([['dailyCount', 'verb', 'and', 'part', 'evening'], NUMERAL], ([lead, count], { after }) =>
    is(after, 'word', 'pause') ? null : [lead, recast('amount', count)],
  ),
];

/** Joins each number to the word that it counts. */
export const QUANTITY_RULES: Rule[] = [...LABELS, ...CLOCKS, ...RANGES, ...COUNTED];
