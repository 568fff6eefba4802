import type { Token } from '../text/token';
import { CLOCK_STEPS, fourDigitTime } from './clock';
import { COUNT_STEPS, SHIFT_STEPS } from './counts';
import { DATE_STEPS } from './dates';
import { DAY_STEPS } from './days';
import type { Setting, Step } from './rule';
import { BARE_HOUR_STEPS, TIME_STEPS } from './times';
import { WEEKDAY_STEPS, confirmWeekday, countedTriple } from './weekdays';

/** The surest readings come first, so each step sees only the numbers that are still unexplained. */
const STEPS: Step[] = [
  ...CLOCK_STEPS,
  countedTriple,
  ...DATE_STEPS,
  ...SHIFT_STEPS,
  ...WEEKDAY_STEPS,
  ...COUNT_STEPS,
  fourDigitTime,
  ...BARE_HOUR_STEPS,
  ...DAY_STEPS,
  confirmWeekday,
  ...TIME_STEPS,
];

/** Turns the words and numbers of one line into dates, times, weekdays and the like. */
export function findFacts(tokens: Token[], setting: Setting): Token[] {
  return STEPS.reduce((line, step) => step(line, setting), tokens);
}
