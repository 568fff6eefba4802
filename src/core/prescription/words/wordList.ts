import type { DoseUnit, Form } from '../../medications/medication';
import { DAY_HOURS, type Meaning, type PLAIN_KINDS, WEEK_HOURS } from '../tokens';
import { DAY_PARTS, type DayPart } from '../types';

const day: Meaning = { kind: 'period', value: DAY_HOURS, scale: 'day' };
const week: Meaning = { kind: 'period', value: WEEK_HOURS, scale: 'week' };
const month: Meaning = { kind: 'period', value: 30 * DAY_HOURS, scale: 'month' };
const daily: Meaning = { ...day, kind: 'rate' };
const two = (period: Meaning, kind: 'rate' | 'span'): Meaning => ({
  ...period,
  kind,
  value: 2 * period.value,
});
const parts = (...names: DayPart[]): Meaning[] =>
  names.map((name) => ({ kind: 'part', value: DAY_PARTS.indexOf(name) }));
const weekdays = (...days: number[]): Meaning[] => days.map((value) => ({ kind: 'weekday', value }));
const form = (name?: Form, doseUnit?: DoseUnit): Meaning => ({
  kind: 'form',
  value: NaN,
  form: name,
  doseUnit,
});

/** Entries of a word list that carry a value, or stand for several tokens. */
export const MEANINGS = {
  hour: [{ kind: 'period', value: 1, scale: 'hour' }],
  day: [day],
  week: [week],
  month: [month],
  daysOff: [day, { kind: 'pause', value: NaN }],
  weeksOff: [week, { kind: 'pause', value: NaN }],
  forDays: [day, { kind: 'forAfter', value: NaN }],
  weekOff: [{ kind: 'pause', value: NaN }, week],
  daysApart: [day, { kind: 'everyAfter', value: NaN }],
  weeksApart: [week, { kind: 'everyAfter', value: NaN }],
  renewEvery: [
    { kind: 'word', value: NaN },
    { kind: 'every', value: NaN },
  ],
  monitoring: [{ kind: 'aside', value: NaN, isMonitoring: true }],
  twoWeeks: [two(week, 'span')],
  twoMonths: [two(month, 'span')],
  daily: [daily],
  weekly: [{ ...week, kind: 'rate' }],
  monthly: [{ ...month, kind: 'rate' }],
  alternateDays: [two(day, 'rate')],
  alternateWeeks: [two(week, 'rate')],
  once: [{ kind: 'count', value: 1 }],
  twice: [{ kind: 'count', value: 2 }],
  thrice: [{ kind: 'count', value: 3 }],
  fourTimes: [{ kind: 'count', value: 4 }],
  timesDaily: [{ kind: 'times', value: NaN }, daily],
  onceDaily: [{ kind: 'dailyCount', value: 1 }],
  twiceDaily: [{ ...daily, count: 2 }],
  thriceDaily: [{ ...daily, count: 3 }],
  fourTimesDaily: [{ ...daily, count: 4 }],
  morning: parts('morning'),
  noon: parts('noon'),
  afternoon: parts('afternoon'),
  dinner: parts('evening'),
  evening: [{ kind: 'evening', value: DAY_PARTS.indexOf('evening') }],
  bedtime: parts('bedtime'),
  eachMeal: parts('morning', 'noon', 'evening'),
  monWedFri: weekdays(1, 3, 5),
  tueThuSat: weekdays(2, 4, 6),
  half: [{ kind: 'numberWord', value: 0.5 }],
  tablet: [form('tablet', 'tablet')],
  capsule: [form('capsule', 'capsule')],
  twoTablets: [{ ...form('tablet', 'tablet'), kind: 'amount', value: 2 }],
  twoCapsules: [{ ...form('capsule', 'capsule'), kind: 'amount', value: 2 }],
  injection: [form('injection', 'injection')],
  patch: [form('patch', 'patch')],
  gel: [form('gel')],
  liquid: [form('liquid')],
  drop: [form('drops', 'drop')],
  puff: [form('inhaler', 'puff')],
  pump: [form(undefined, 'pump')],
  sachet: [form(undefined, 'sachet')],
  ml: [form(undefined, 'mL')],
  otherForm: [form()],
  mg: [{ kind: 'unit', value: 1, unit: 'mg' }],
  gram: [{ kind: 'unit', value: 1000, unit: 'mg' }],
  mcg: [{ kind: 'unit', value: 1, unit: 'mcg' }],
  tenThousandIu: [{ kind: 'unit', value: 10_000, unit: 'IU' }],
  iu: [{ kind: 'unit', value: 1, unit: 'IU' }],
} satisfies Record<string, Meaning[]>;

/** Phrases, separated by commas. Case, accents, spaces and full stops do not count. */
type Phrases = string;

export interface WordList {
  /**
   * - `header`: the page's own words (patient, doctor, date). They end a drug's directions.
   * - `aside`: a clause that is not about taking the drug (follow-up, refills, a maximum).
   * - `monitoring`: an aside with a rhythm of its own (blood tests, weighing).
   * - `notice`: opens or marks a sentence of general advice, opening hours or warnings.
   * - `notDrug`: a line or section whose names are not to be taken (allergies, lab values, diet).
   * - `unsure`: as needed, tapers and exceptions. They leave any schedule blank.
   * - `if`: a condition. Beside the timing it means as needed.
   * - `notDaily`: words that rule out a daily schedule without giving another.
   * - `everyAfter`, `forAfter`: "every" and "for" where they follow the period.
   * - `everyCounted`: "every" before a number, and a filler elsewhere.
   * - `apart`: "every" for hours and weeks, but ambiguous for days.
   * - `fasting`: the morning, unless another time is named.
   * - `filler`: words that mean nothing here and are never part of a name.
   * - `word`: like any unlisted word, it can be part of a name.
   */
  phrases: Partial<Record<(typeof PLAIN_KINDS)[number] | keyof typeof MEANINGS, Phrases>>;
  numbers?: Record<number, Phrases>;
  /** Words for a number of days. */
  days?: Record<number, Phrases>;
  /** From Monday. */
  weekdays?: Phrases[];
  /** From Monday. They mean other things too, so they count only in a list of days. */
  shortDays?: Phrases[];
  /** "2 days 1 tablet" means one every 2 days. */
  intervalFirst?: boolean;
  /** An amount is the whole day's, unless it is marked as one dose's. */
  amountsPerDay?: boolean;
  /** Particles that are written joined to the next word. */
  prefixes?: Phrases;
  /** Parts of the day that are written joined to a weekday: "Freitagabend". */
  dayEndings?: Phrases;
  /** Which number of "2x1" is the doses a day. Where custom varies, only "Nx1" is read. */
  timesIn2x1?: 'first' | 'second' | 'larger';
}
