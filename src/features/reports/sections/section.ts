import type { SessionType } from '../../../core/dialysis/session';
import type { Entry, Stats } from '../../../core/reports';
import { DAY, MINUTE, dayNumber, minutesOf, type LocalDate } from '../../../core/time';
import {
  middayOf,
  type ChartProps,
  type GaugeProps,
  type Point,
  type Series,
  type Stop,
} from '../../../design/charts';
import { NO_VALUE, type Wording } from '../../../i18n';
import { openSession } from '../../dialysis';
import { numberText, rangeText, startText } from '../words';

export type SectionKey = 'completion' | 'pressure' | SessionType | 'weight' | 'wellness';

export interface Measure {
  label: string;
  value: string;
  unit?: string | null;
  /** Its count and range. */
  details: string[];
  /** What it means, in a line. */
  note?: string;
  gauge?: GaugeProps | null;
}

/** One topic of a report, in words and geometry. The screen makes it a card and the PDF a panel. */
export interface Section {
  key: SectionKey;
  title: string;
  subtitle?: string;
  /** The large figures above the chart. */
  leads: Measure[];
  /** It has no stops when nothing was measured, and `empty` then says what to log. */
  chart: Omit<ChartProps, 'label'>;
  empty?: string;
  /** How to read the chart. */
  caption?: string;
  measures: Measure[];
  footnote?: string;
}

export const BEFORE = { kind: 'line', ink: 'accent', filled: true } satisfies Partial<Series>;
export const AFTER = { kind: 'line', ink: 'muted', hollow: true } satisfies Partial<Series>;

export function blankMeasure(label: string): Measure {
  return { label, value: NO_VALUE, details: [] };
}

/** A mean over sessions, with their count and range. */
export function meanMeasure(
  stats: Stats | null,
  { label, unit, digits, signed }: { label: string; unit: string; digits: number; signed?: boolean },
  wording: Wording,
): Measure {
  if (!stats) return blankMeasure(label);
  const { mean, count } = stats;
  return {
    label,
    unit,
    value: signed ? wording.format.signed(mean, digits) : numberText(mean, digits, wording),
    details: [
      wording.t('reports.sessionCount', { count }),
      ...(count > 1 ? [rangeText(stats, digits, wording)] : []),
    ],
  };
}

function dayOf({ date, time }: Entry): number {
  return dayNumber(date) + (minutesOf(time) * MINUTE) / DAY;
}

export function pointsOf(
  entries: readonly Entry[],
  valueOf: (entry: Entry) => number | null | undefined,
): Point[] {
  return entries.flatMap((entry) => {
    const value = valueOf(entry) ?? null;
    return value === null ? [] : { day: dayOf(entry), value };
  });
}

export function sessionStop(entry: Entry, linesOf: (entry: Entry) => string[], wording: Wording): Stop {
  return {
    day: dayOf(entry),
    read: () => ({
      title: startText(entry, wording),
      lines: linesOf(entry),
      links: [{ label: wording.t('reports.openSession'), onPress: () => openSession(entry.id) }],
    }),
  };
}

/** A day of several sessions, with a link to each. */
export function dayStop(
  date: LocalDate,
  entries: readonly Entry[],
  words: { lines?(): string[]; each(entry: Entry): string },
  { format }: Wording,
): Stop {
  return {
    day: middayOf(date),
    read: () => ({
      title: format.date(date, 'long'),
      lines: words.lines?.() ?? [],
      links: entries.map((entry) => ({
        label: format.time(entry.time),
        value: words.each(entry),
        onPress: () => openSession(entry.id),
      })),
    }),
  };
}
