export { NO_VALUE, type Format } from './format';
export { LANGUAGE_NAMES } from './locale';
export { dayText, durationText, fluidText, whenText } from './phrases';
export { problemText } from './problems';
export { readDate, readTime, typedDate, uses24Hours } from './typedDates';
export type { Wording } from './wording';
export { WordingProvider, useWording } from './WordingProvider';
export {
  amountText,
  cycleText,
  doseLine,
  formText,
  medicationTitle,
  scheduleSpanText,
  scheduleText,
} from './medicationText';
