import { dayNumber, type LocalDate } from '../../time';
import { mentions } from '../text/token';
import { hasDays, type Entry, type Page } from './entries';
import { DIALYSIS_WORDS } from './sentences';

const FARTHEST_STRAY = 35;

export interface SessionDay {
  date: LocalDate;
  entry: Entry;
}

const isNamed = ({ tokens }: Entry): boolean =>
  mentions(tokens, 'moved', 'insteadOf', 'sameTime', ...DIALYSIS_WORDS);

/** Its dates, less those that only say when the sessions start or end. */
function ownDates({ dates, start, end, times }: Entry, hasPattern: boolean): LocalDate[] {
  const bounds = hasPattern ? [start, end] : [times.length === 0 && end];
  return dates.length > 2 ? dates : dates.filter((date) => !bounds.includes(date));
}

/** The dates printed as sessions. One that stands alone is more often the date of the letter. */
export function listedDays({ entries, today }: Page, hasPattern: boolean): SessionDay[] {
  const dated = entries.filter((entry) => ownDates(entry, hasPattern).length > 0);
  const datedRows = new Map(dated.map((entry) => [entry.row, entry]));
  const timeRows = new Set(
    entries.filter((entry) => !hasDays(entry) && entry.times.length > 0).map(({ row }) => row),
  );
  const printed = entries.flatMap(({ dates, months, ranges }) => [
    ...dates,
    ...months,
    ...ranges.flatMap(({ from, to }) => [from, to]),
  ]);
  const pageDays = [...new Set(printed)].filter((date) => date > today).map(dayNumber);
  const isOnlyOne = dated.length === 1 && !hasPattern;

  const neighboursOf = ({ row }: Entry): Entry[] =>
    [row - 1, row + 1].flatMap((each) => datedRows.get(each) ?? []);

  /** Far from every other date, like the one in "9 de Julio Hospital". */
  function isStray(date: LocalDate): boolean {
    const gaps = pageDays.map((day) => Math.abs(day - dayNumber(date))).filter(Boolean);
    return gaps.length > 0 && Math.min(...gaps) > FARTHEST_STRAY;
  }

  function isPastSession(entry: Entry): boolean {
    const [time] = entry.times;
    const neighbours = neighboursOf(entry);
    if (time) {
      const isLikeNext = neighbours.some(
        ({ times }) => times[0]?.minutes === time.minutes || !mentions(entry.tokens, 'plain'),
      );
      return (isNamed(entry) && entry.dates[0] === today) || isLikeNext || !!time.durationMin || isOnlyOne;
    }
    const headsCard = timeRows.has(entry.row + 1) && !hasPattern && (timeRows.size > 1 || isOnlyOne);
    return (
      headsCard ||
      neighbours.some(({ times, dates, start }) => times.length === 0 && dates.length === 1 && !start)
    );
  }

  function isComingSession(entry: Entry, date: LocalDate): boolean {
    if (entry.times.length + entry.shifts.length > 0) return true;
    const headsCard = !hasPattern && (timeRows.has(entry.row + 1) || timeRows.has(entry.row + 2));
    return (
      !isStray(date) &&
      (headsCard ||
        isOnlyOne ||
        isNamed(entry) ||
        neighboursOf(entry).some(({ dates }) => !dates.some(isStray)))
    );
  }

  return dated.flatMap((entry) => {
    const dates = ownDates(entry, hasPattern);
    const isSession = (date: LocalDate): boolean =>
      dates.length > 1 || (date > today ? isComingSession(entry, date) : isPastSession(entry));
    return dates.filter(isSession).map((date) => ({ date, entry }));
  });
}
