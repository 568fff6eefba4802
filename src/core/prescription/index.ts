export { detectLanguage, GOOD_KEYWORD_SCORE, keywordScore } from './detectLanguage';
export { draftField, draftOf, READ_FIELDS, type ReadField } from './draft';
export { readPrescription } from './readPrescription';
export { MAX_TEXT_LENGTH } from './text';
export type { DayPart, Prescription, ReadDrug, ReadSchedule, Sourced } from './types';
