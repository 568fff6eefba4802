import {
  is,
  numberOf,
  stating,
  timeIn,
  weekdaysIn,
  within,
  type MaybeToken,
  type PrintedTime,
  type Token,
} from '../text/token';
import { DAY_PARTS, clockTime } from './clock';
import {
  isInChain,
  isWrittenIn,
  rule,
  writesYearFirst,
  type Parts,
  type Step,
  type Surroundings,
} from './rule';

export const NOON = 12 * 60;
const FULL_DAY = 24 * 60;
const PARTS = ['am', 'pm', ...DAY_PARTS] as const;
const PART = PARTS.join('|');

function shiftOf(token: MaybeToken): string | undefined {
  if (is(token, 'am')) return 'morning';
  return is(token, 'pm') ? 'afternoon' : DAY_PARTS.find((part) => is(token, part));
}

function isAfterNoon(minutes: number, part: MaybeToken): boolean {
  const hour = Math.floor(minutes / 60);
  if (is(part, 'am')) return false;
  if (is(part, 'morning')) return hour === 12;
  if (is(part, 'midday')) return hour === 12 || hour < 6;
  if (is(part, 'afternoon')) return true;
  return is(part, 'pm') || within(hour, 5, 11);
}

function inPartOfDay(time: PrintedTime, part: MaybeToken): Token {
  const isFixed = time.minutes >= NOON + 60 || time.minutes < 60;
  const minutes = isFixed
    ? time.minutes
    : (time.minutes % NOON) + (isAfterNoon(time.minutes, part) ? NOON : 0);
  return stating({ ...time, minutes, settled: true, shift: shiftOf(part) });
}

const hourWithPart = rule(`number|spelled:hour ${PART}:part`, ({ hour, part }, around) => {
  const { before, after } = around;
  const isWord = /^[ap]$/.test(part?.text ?? '') && !part?.glued;
  const leadsNextTime = writesYearFirst(around) || is(after(), 'time');
  const isPlaced = is(hour, 'number')
    ? !!before() && !is(before(), 'dayBefore')
    : is(before(), 'at', 'from', 'to');
  const isHour = is(part, 'am', 'pm') ? !isWord : isPlaced && !leadsNextTime;
  const time = isHour && numberOf(hour) <= 12 && clockTime(hour);
  return time && [time, part];
});

const hourAfterAt = rule('at colon? number|spelled:hour', ({ at, hour }, { before, after }) => {
  const isOtherNumber = is(after(), 'plain', 'dayAfter') || (is(at, 'to') && is(before(), 'number'));
  const time = !isOtherNumber && clockTime(hour);
  return time && [at, time];
});

/** The 7 of "7-11 am", and both numbers of "Mondays 7 to 11". */
const hourOpeningSpan = rule(
  'number:hour dash|to|and:link time|number:end',
  ({ hour, link, end }, around) => {
    const start = clockTime(hour);
    const close = is(end, 'time') ? end : clockTime(end);
    const gap = ((timeIn(close)?.minutes ?? NaN) - numberOf(hour) * 60 + FULL_DAY) % NOON;
    const subject = is(around.before(), 'comma', 'colon', 'from') ? around.before(2) : around.before();
    const couldBeDay =
      (!subject || weekdaysIn(around.before()).length === 1) && !is(around.after(), 'am', 'pm');
    const isLinked = is(link, 'and') ? is(subject, 'between') : is(link, 'to') || link?.glued || !couldBeDay;
    const isPlaced = is(end, 'time') || is(subject, 'weekdays', 'date', 'shift', ...DAY_PARTS);
    const isSpan = isLinked && isPlaced && within(gap, 150, 330) && !is(subject, 'dayBefore');
    return start && isSpan && [start, link, close];
  },
);

export const BARE_HOUR_STEPS: Step[] = [hourWithPart, hourAfterAt, hourOpeningSpan];

/** In "Morning 7:00-11:00 Afternoon 1:00-5:00" each word belongs to the time after it. */
const partsOfDay: Step = (tokens, setting) => {
  const first = tokens.findIndex((token) => is(token, 'time'));
  if (first < 0) return tokens;
  const leads = tokens
    .slice(Math.max(0, first - 2), first)
    .some((token) => is(token, ...PARTS) && !is(token, 'to'));
  const steps = leads || writesYearFirst(setting) ? [partThenTime, timeThenPart] : [timeThenPart];
  return steps.reduce((line, step) => step(line, setting), tokens);
};

const partThenTime = rule(`${PART}:part colon|open? time`, ({ part, time: token }, around) => {
  const time = timeIn(token);
  const isSuffix = is(part, 'am', 'pm', 'to') && is(around.before(), 'time') && !writesYearFirst(around);
  if (!time || isSuffix || (is(around.after(), 'am', 'pm') && !writesYearFirst(around))) return false;
  // An afternoon shift can start at 11:30.
  const isPlain = time.settled || (is(part, 'afternoon') && !writesYearFirst(around) && time.minutes >= 600);
  const keepsClock = isPlain && !(writesYearFirst(around) && time.minutes < 360);
  return keepsClock ? stating({ ...time, shift: shiftOf(part) }) : inPartOfDay(time, part);
});

const timeThenPart = rule(`time ${PART}:part`, ({ time: token, part }, { after }) => {
  const time = timeIn(token);
  const isWord = (is(part, 'to') && is(after(), 'time')) || (part?.text === 'a' && is(after(), 'plain'));
  return time && !isWord && inPartOfDay(time, part);
});

const namedHour = rule('at|to|dash|from:link midday|midnight:name', ({ link, name }, { before }) => {
  const time = stating({ kind: 'time', minutes: is(name, 'midday') ? NOON : 0, settled: true });
  return (!is(link, 'dash') || is(before(), 'time')) && [link, time];
});

/** Thai says one in the afternoon without its number. */
const oneOClock = rule('afternoon clock', ({ clock }) => {
  return clock?.text === 'โมง' && stating({ kind: 'time', minutes: NOON + 60, settled: true });
});

const noonOpeningSpan = rule('midday to|dash:link time', ({ link, time }, { after }) => {
  return !is(after(), 'to', 'dash') && [stating({ kind: 'time', minutes: NOON, settled: true }), link, time];
});

/** A start and an end. Where only one says which half of the day it is in, the shorter reading wins. */
export function spanning(start: PrintedTime, end: PrintedTime): PrintedTime {
  const gap = (end.minutes - start.minutes + FULL_DAY) % FULL_DAY;
  const settled = start.settled || end.settled;
  if (gap > NOON && !end.settled) return { ...start, settled, durationMin: gap - NOON };
  if (gap > NOON && !start.settled && end.shift) {
    return { ...start, settled, minutes: (start.minutes + NOON) % FULL_DAY, durationMin: gap - NOON };
  }
  return { ...start, settled, durationMin: gap || undefined };
}

function readSpan({ first, last }: Parts, around: Surroundings): Token | false {
  const [start, end] = [timeIn(first), timeIn(last)];
  if (!start || !end || start.durationMin || isInChain('time', around)) return false;
  // Recognition can return a right-to-left line's two times the wrong way round.
  if (isWrittenIn(around, 'ar') && end.settled && within(start.minutes - end.minutes, 150, 330))
    return stating(spanning(end, start));
  // In the row "7h00 - 4h", the second cell is the length.
  const isLength = is(last, 'unsure') && within(end.minutes, 150, 330) && within(start.minutes, 300, 18 * 60);
  return start.minutes !== end.minutes && !isLength && stating(spanning(start, end));
}

const timeSpan = rule(
  ['between at? time:first and at? time:last', 'time:first from? dash|to at? colon? time:last'],
  readSpan,
);

const labelledEnd = rule(
  [
    'time:first comma|dash|slash|and? until at? colon? time:last',
    'time:first from comma|dash? time:last until',
  ],
  readSpan,
);

/** "4h" is a duration after a word such as "lasting", or when nothing calls so early an hour a time. */
const hoursAsDuration = rule('time', ({ time: token }, { before }) => {
  const time = timeIn(token);
  if (!time || time.durationMin || time.shift) return false;
  const label = is(before(), 'colon') ? before(2) : before();
  const isLabelled =
    is(label, 'lasting') && time.minutes <= (is(token, 'unsure') && !time.settled ? 600 : 330);
  const isTooEarly = is(token, 'unsure') && time.minutes <= 300 && !is(label, 'at', 'from', 'to', 'until');
  return (isLabelled || isTooEarly) && stating({ kind: 'duration', minutes: time.minutes });
});

const namedShift = rule(`${PART}:part`, ({ part }) => {
  const name = shiftOf(part);
  const isWord = is(part, 'am', 'pm') && part?.text.length === 1;
  if (!part || !name || isWord) return false;
  const shift = stating({ kind: 'shift', name });
  return { ...shift, meanings: { ...part.meanings, ...shift.meanings } };
});

export const TIME_STEPS: Step[] = [
  partsOfDay,
  namedHour,
  oneOClock,
  noonOpeningSpan,
  timeSpan,
  hoursAsDuration,
  labelledEnd,
  namedShift,
];
