import type { Language } from '../languages';
import type { DoseUnit, Form, StrengthUnit } from '../medications/medication';
import type { ClockTime } from '../time';

export interface Sourced<Value> {
  value: Value;
  /** The printed line, or several joined by line breaks. */
  line: string;
  /** It rests on digits in an Arabic line, which recognition often misreads. */
  needsCheck: boolean;
}

export const DAY_PARTS = ['morning', 'noon', 'afternoon', 'evening', 'bedtime'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** The doses of one day. `parts` and `times` are empty unless one is printed for every dose. */
export interface DayPlan {
  perDay: number;
  parts: DayPart[];
  times: ClockTime[];
}

export type ReadSchedule = DayPlan &
  (
    | { type: 'dailyTimes' }
    | { type: 'everyNDays'; intervalDays: number }
    | { type: 'everyNHours'; intervalHours: number }
    | { type: 'weekly'; weekdays: number[] }
    | { type: 'cycle'; cycleOnDays: number; cycleOffDays: number }
  );

/** Null stands for a field that is not printed, or not certain. */
export interface ReadDrug {
  name: Sourced<string>;
  strength: Sourced<{ amount: number; unit: StrengthUnit }> | null;
  /** A strength that one number cannot hold, as printed: "250 mg/5 mL", "160/800 mg", "0.06%". */
  printedStrength: Sourced<string> | null;
  schedule: Sourced<ReadSchedule> | null;
  form: Sourced<Form> | null;
  dose: Sourced<{ amount: number; unit: DoseUnit }> | null;
  courseDays: Sourced<number> | null;
}

export interface Prescription {
  language: Language;
  /** False when `language` is only the interface's. */
  detected: boolean;
  /** The text is past `MAX_TEXT_LENGTH` and was not read. */
  tooLong: boolean;
  drugs: ReadDrug[];
}
