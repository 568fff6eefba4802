import { timeOfMinutes, weekdayOf, type ClockTime, type LocalDate } from '../../time';
import { NOON } from '../grammar/times';
import { mentions, within, type PrintedTime } from '../text/token';
import { hasDays, type Entry } from './entries';
import { providerFor } from './nearest';

const MAX_TIMES_A_DAY = 8;
const EARLIEST_START = 5 * 60;

export interface Slot {
  time: ClockTime | null;
  durationMin: number | null;
}

const isTimed = (entry: Entry): boolean => entry.times.length > 0;

/** The times that each shift stands for, from lines such as "Shift 2: 12:00-16:00". */
function legendOf(entries: Entry[]): Map<string, PrintedTime> {
  const legend = new Map<string, PrintedTime>();
  for (const { times, shifts } of entries) {
    for (const time of times) {
      for (const name of [time.shift, ...shifts.slice(0, 2)])
        if (name && !legend.has(name)) legend.set(name, time);
    }
  }
  return legend;
}

/** The lines that state a duration for sessions besides their own. A labelled one beats a stray "3 hours". */
function statedDurations(entries: Entry[]): Entry[] {
  const lastTimed = entries.findLast(isTimed);
  const isLabelled = ({ tokens, durationMin = 0 }: Entry): boolean =>
    mentions(tokens, 'lasting') || (mentions(tokens, 'dialysis') && durationMin >= 150);
  const stated = entries.filter(
    (entry) => !hasDays(entry) || (entry === lastTimed ? isLabelled(entry) : !isTimed(entry)),
  );
  const labelled = stated.filter((entry) => within(entry.durationMin ?? 0, 20, 720) && isLabelled(entry));
  return labelled.length > 0
    ? labelled
    : stated.filter(({ durationMin = 0 }) => within(durationMin, 150, 600));
}

/** "1:30" with no am or pm is in the afternoon, and so is "6:00" on an evening shift. */
function startOf({ minutes, settled }: PrintedTime, shifts: string[]): ClockTime {
  const isLate = shifts.includes('afternoon') || shifts.includes('evening');
  const isAfterNoon = !settled && within(minutes, 60, isLate ? 9 * 60 : EARLIEST_START - 1);
  return timeOfMinutes(minutes + (isAfterNoon ? NOON : 0));
}

/** Finds the times of a day's sessions, wherever on the page they are printed. `sources` are the entries that give days. */
export function timingOf(entries: Entry[], sources: Entry[]): (entry: Entry, date: LocalDate) => Slot[] {
  const giving = new Set(sources);
  const others = entries.filter((entry) => !giving.has(entry));
  const general = others.filter((entry) => isTimed(entry) && (!hasDays(entry) || !!entry.start));
  const patterns = entries.filter((entry) => isTimed(entry) && entry.weekdays.length > 0);
  const legend = legendOf([...general, ...patterns]);
  const assigned = others
    .filter((entry) => !isTimed(entry) && entry.shifts.length <= 2)
    .flatMap(({ shifts }) => shifts);
  const spans = general.filter(({ times }) => times.every((time) => time.durationMin));
  const offersChoice = new Set(legendOf(spans).values()).size > 1;
  const interleaves = sources.some(({ row }) => within(row, general[0]?.row ?? 0, general.at(-1)?.row ?? 0));
  // A block of several shifts says nothing about which one is this person's.
  const lenders = offersChoice && !interleaves ? [] : general;
  const firstUntimed = sources.find((entry) => !isTimed(entry));
  const durations = statedDurations(entries);

  function lenderFor(entry: Entry, date: LocalDate): Pick<Entry, 'times' | 'durationMin'> | undefined {
    if (isTimed(entry)) return entry;
    const ofShift = (shifts: string[]): PrintedTime | undefined =>
      legend.get(shifts.find((name) => legend.has(name)) ?? '');
    const byWeekday = patterns.find(
      ({ weekdays }) => entry.dates.length > 0 && weekdays.includes(weekdayOf(date)),
    );
    const shiftTime = ofShift(entry.shifts) ?? (byWeekday ? undefined : ofShift(assigned));
    if (shiftTime) return { times: [shiftTime] };
    const nearby = providerFor(entry, firstUntimed ?? entry, lenders);
    const repeats = mentions(entry.tokens, 'sameTime', 'moved', 'insteadOf');
    const above = repeats ? sources.findLast((each) => isTimed(each) && each.row <= entry.row) : undefined;
    return byWeekday ?? nearby ?? above;
  }

  return (entry, date) => {
    const lender = lenderFor(entry, date);
    const stated =
      entry.durationMin ??
      lender?.durationMin ??
      providerFor(entry, sources[0] ?? entry, durations)?.durationMin ??
      0;
    const durationMin = within(stated, 20, 1440) ? stated : null;
    if (!lender) return [{ time: null, durationMin }];
    return lender.times.slice(0, MAX_TIMES_A_DAY).map((time) => ({
      time: startOf(time, entry.shifts),
      durationMin: time.durationMin ?? durationMin,
    }));
  };
}
