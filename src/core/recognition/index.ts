export { prescriptionOf } from './drafts';
export * from './preview';
export { bestReading, hasText, readsWell, type Reading } from './reading';
export { rowsOf, type Frame } from './rows';
export { linesOf, readingOf, type TextLine } from './tesseractLines';
export { meanConfidence, type TesseractOutput } from './tesseractWords';
