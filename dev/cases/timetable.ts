import { readTimetable, type TimetableContext } from '../../src/core/timetable';

export function answer({
  text,
  ...context
}: TimetableContext & { text: string }): { start: string; durationMin: number | null }[] {
  return readTimetable(text, context).sessions.flatMap(({ date, time, durationMin }) =>
    time ? [{ start: `${date}T${time}`, durationMin }] : [],
  );
}
