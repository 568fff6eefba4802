import { type Form, USUAL_DOSE_UNIT } from '../medications/medication';
import { plainDigits } from '../numbers';
import { directionsOf } from './directions';
import type { Entry } from './entries';
import type { Lexicon } from './lexicon';
import { hasUnknownSubject } from './lines';
import { lengthsOf, scheduleOf } from './schedule';
import { hasArabic } from './text';
import { DAY_HOURS, has, is, only, type Token, valuesOf } from './tokens';
import type { ReadDrug, ReadSchedule, Sourced } from './types';

export interface Line {
  printed: string;
  /** What the tokens' offsets point into. */
  tidy: string;
}

/** A value with the tokens that it rests on. */
type Finding<Value> = { value: Value; tokens: Token[] } | null;
type FindingOf<Field extends keyof ReadDrug> = Finding<NonNullable<ReadDrug[Field]>['value']>;

const LONGEST_NAME = 80;
const MOST_PILLS = 10;

function sourced<Value>(value: Value, tokens: Token[], lines: Line[]): Sourced<Value> {
  const indexes = [...new Set(tokens.map(({ line }) => line))].sort((a, b) => a - b);
  const printed = indexes.map((index) => lines[index]?.printed ?? '');
  return {
    value,
    line: printed.join('\n'),
    needsCheck: printed.some((line) => hasArabic(line) && /\d/.test(plainDigits(line))),
  };
}

function textOf(tokens: Token[], lines: Line[]): string {
  const [first] = tokens;
  return (first && lines[first.line]?.tidy.slice(first.start, tokens.at(-1)?.end)) ?? '';
}

function formOf({ name, context, lines }: Entry): Finding<Form> {
  const isWholeWord = (token: Token, index: number, line: Token[]): boolean =>
    token.key.length > 2 ||
    is(line[index - 1], 'number') ||
    (token.key.length > 1 && !is(line[index + 1], 'word'));
  const tokens = only(
    [...name.slice(-1), ...[...context, ...lines].flatMap((line) => line.filter(isWholeWord))],
    'form',
  ).filter(({ form }) => form);
  const value = tokens[0]?.form;
  return value && tokens.every(({ form }) => form === value) ? { value, tokens: tokens.slice(0, 1) } : null;
}

/** Grams of a gel or cream are the size of the tube. */
function strengthOf({ strength }: Entry, form?: Form): FindingOf<'strength'> {
  const isTube = form === 'gel' && only(strength?.tokens ?? [], 'unit').some(({ value }) => value > 1);
  return strength?.value && !isTube ? { value: strength.value, tokens: strength.tokens } : null;
}

/** Whether an amount may be the whole day's, to be divided between doses. */
function givesDailyTotal(directions: Token[], { customs }: Lexicon): boolean {
  const isUnmarked = (token: Token, index: number): boolean =>
    is(token, 'amount') && !is(directions[index - 1], 'count', 'part');
  return has(directions, 'total', 'split') || (customs.amountsPerDay === true && directions.some(isUnmarked));
}

function doseOf(directions: Token[], timing: Token[], form?: Form): FindingOf<'dose'> {
  // An amount on another line than the timing, or in a column of its own, may be the amount dispensed.
  const isApart = (index: number): boolean =>
    is(directions[index - 1] ?? directions[index + 1], 'gap', 'dash', 'cross', 'open') &&
    is(directions[index + 1], 'gap', 'dash', 'close', 'cross');
  // So may one that multiplies the strength: "20mg*7片".
  const isPackSize = (index: number): boolean => directions[index - 1]?.key === '*';
  const timedLines = new Set(timing.map(({ line }) => line));
  const tokens = directions.filter(
    (token, index) =>
      is(token, 'amount', 'total') && timedLines.has(token.line) && !isApart(index) && !isPackSize(index),
  );
  const [amount = NaN, other] = valuesOf(tokens, 'amount', 'total');
  const usual = form === 'tablet' || form === 'capsule' ? USUAL_DOSE_UNIT[form] : null;
  const unit = tokens.find(({ doseUnit }) => doseUnit)?.doseUnit ?? usual;
  const isPlausible = amount > 0 && (amount <= MOST_PILLS || unit === 'mL' || unit === 'drop');
  return unit && isPlausible && other === undefined ? { value: { amount, unit }, tokens } : null;
}

/** "30日分" and a days column give the supply, which says nothing about when to stop. */
function courseOf(directions: Token[], { type }: ReadSchedule): Finding<number> {
  const tokens = only(lengthsOf(directions), 'course').filter(({ isSupply }) => !isSupply);
  const value = Number(tokens[0]?.value) / DAY_HOURS;
  return type !== 'cycle' &&
    tokens[0]?.scale !== 'month' &&
    Number.isInteger(value) &&
    value > 0 &&
    value <= 365
    ? { value, tokens }
    : null;
}

/** A line that may be about something else can fill in a schedule, but not add doses or overrule "daily". */
function certainSchedule(entry: Entry, directions: Token[], lexicon: Lexicon): ReadSchedule | null {
  const hasDaysColumn = has(entry.columns, 'daysColumn');
  const schedule = scheduleOf(directions, hasDaysColumn);
  const lines = entry.lines.filter((line, index) => index === 0 || !hasUnknownSubject(line, lexicon));
  if (!schedule || lines.length === entry.lines.length) return schedule;
  const without = scheduleOf(directionsOf({ ...entry, lines }, lexicon), hasDaysColumn) ?? schedule;
  const isOverruled = without.type === 'dailyTimes' && schedule.type !== 'dailyTimes';
  return isOverruled || without.perDay !== schedule.perDay ? null : schedule;
}

export function readDrug(entry: Entry, lines: Line[], lexicon: Lexicon): ReadDrug {
  const cite = <Value>(finding: Finding<Value>): Sourced<Value> | null =>
    finding && sourced(finding.value, finding.tokens, lines);
  const directions = directionsOf(entry, lexicon);
  const timing = only(directions, 'rate', 'dailyCount', 'part', 'clock', 'weekday', 'pause');
  const schedule = certainSchedule(entry, directions, lexicon);
  const form = cite(formOf(entry));
  const strength = cite(strengthOf(entry, form?.value));
  const isOneDose = schedule && (schedule.perDay === 1 || !givesDailyTotal(directions, lexicon));
  const printed = strength && entry.strength?.isPlain ? null : entry.strength;
  return {
    name: {
      ...sourced(textOf(entry.name, lines).slice(0, LONGEST_NAME), entry.name, lines),
      needsCheck: false,
    },
    strength,
    printedStrength: printed && cite({ value: textOf(printed.tokens, lines), tokens: printed.tokens }),
    schedule:
      schedule &&
      cite({
        value: schedule,
        tokens: schedule.type === 'cycle' ? [...timing, ...lengthsOf(directions)] : timing,
      }),
    form: form && { ...form, needsCheck: false },
    dose: isOneDose ? cite(doseOf(directions, timing, form?.value)) : null,
    courseDays: schedule && cite(courseOf(directions, schedule)),
  };
}
