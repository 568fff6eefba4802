/** Spellings of one meaning, separated by "|". Case, accents and spaces do not matter. */
type Spellings = string;

export const CUES = [
  // Links: "from" and "until" label a start and an end, on either side of it.
  ...(['to', 'and', 'between', 'from', 'until', 'at'] as const),
  // Clock: "clock" follows an hour (Uhr, 時) and "lasting" labels a duration.
  ...(['clock', 'hours', 'minutes', 'half', 'halfPast', 'lasting', 'am', 'pm', 'midnight'] as const),
  ...(['morning', 'midday', 'afternoon', 'evening', 'shiftWord', 'sameTime'] as const),
  // Marks that make the number after or before them a day, a month, a year or a weekday.
  ...(['dayBefore', 'dayAfter', 'monthBefore', 'monthAfter', 'yearMark'] as const),
  ...(['weekdayBefore', 'weekdayAfter'] as const),
  // Repeats and their length.
  ...(['every', 'daily', 'everyOtherDay', 'weekly', 'monWedFri', 'tueThuSat', 'weekOf'] as const),
  ...(['dayUnit', 'weekUnit', 'monthUnit', 'sessionUnit', 'countOf'] as const),
  // Subject.
  ...(['dialysis', 'hemo', 'peritoneal'] as const),
  // Changes: the old date comes first with "moved", and right after "insteadOf".
  ...(['not', 'except', 'cancelled', 'moved', 'makeUp', 'insteadOf'] as const),
  // Not sessions: a stamp labels one date (born, issued), "early" one time, and "other" the rest of a sentence.
  ...(['stamp', 'stampAfter', 'early', 'other', 'former'] as const),
  // The number after a place (bed 12) is no day or hour.
  'place',
  // A filler is skipped. A plain phrase means nothing, though a cue hides inside it.
  ...(['filler', 'plain'] as const),
] as const;
export type Cue = (typeof CUES)[number];

export interface WordList {
  /** January first. */
  months?: Spellings[];
  /** Monday first. */
  weekdays: Spellings[];
  /** These are also ordinary words, so they count only beside a date, a time or each other. */
  shortWeekdays?: Spellings[];
  /** One first. */
  numbers?: Spellings[];
  ordinals?: Spellings[];
  /** One and a half first. */
  halves?: Spellings[];
  /** The year before each era's first. */
  eras?: Record<Spellings, number>;
  /** Words that mean two of a unit. */
  duals?: Partial<Record<Cue, Spellings>>;
  cues: Partial<Record<Cue, Spellings>>;
}
