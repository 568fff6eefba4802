export { CHIPS, followUpsOf, isUrgent } from './entries';
export * from './entryIds';
export { answerOf, questionOf, type Knowledge } from './knowledge';
export type { NamedPeriod } from './language/periods';
export * from './matcher';
export { MAX_QUESTION_LENGTH } from './reader';
