export * from './readTimetable';
