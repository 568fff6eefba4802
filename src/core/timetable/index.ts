export * from './readTimetable';
export { timetableKeywords } from './text/language';
