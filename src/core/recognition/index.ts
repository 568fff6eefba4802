export { prescriptionOf } from './drafts';
export * from './preview';
export { bestReading, hasText, readsWell, type Reading } from './reading';
export { rowsOf, type Frame } from './rows';
export { linesOf, meanConfidence, readingOf, type TesseractOutput, type TextLine } from './tesseractLines';
