import { parseNumber } from '../numbers';
import { DAY, type Instant } from '../time';
import { LOW_SYSTOLIC, sessionEnd, type Measurements, type Session } from './session';

export const VOLUMES = ['fluidRemovedMl', 'fillMl', 'drainMl'] as const;
export type Volume = (typeof VOLUMES)[number];

export const MAX_ML: Record<Volume, number> = { fluidRemovedMl: 8000, fillMl: 30_000, drainMl: 30_000 };

export const PRESSURES = [
  ['bpPreSys', 'bpPreDia'],
  ['bpPostSys', 'bpPostDia'],
] as const;

const LARGE_CHANGE_GRAMS = 5000;
const LONGEST_HEMO_HOURS = 12;

/** A value that is allowed, but is more often a slip. */
export type Doubt =
  | { kind: 'weightRose' | 'weightJumped'; from: number; to: number }
  | { kind: 'litres'; typed: number; ml: number }
  | { kind: 'hours'; typed: number; minutes: number };

const gramsLost = (from: number, to: number): number => Math.round((from - to) * 1000);

function fromLitres(litres: number, field: Volume): number | null {
  const ml = Math.round(litres * 1000);
  return ml > 0 && ml <= MAX_ML[field] ? ml : null;
}

/** The millilitres meant by a decimal such as "2.5" in a millilitre field. */
export function litresMeant(text: string, field: Volume, locale: string): number | null {
  if (parseNumber(text, { locale, whole: true }).kind === 'number') return null;
  const parsed = parseNumber(text, { locale });
  return parsed.kind === 'number' ? fromLitres(parsed.value, field) : null;
}

/** The weight lost as millilitres, where that is a possible fluid figure. */
export function weightLostMl(beforeKg: number | null, afterKg: number | null): number | null {
  return beforeKg === null || afterKg === null ? null : fromLitres(beforeKg - afterKg, 'fluidRemovedMl');
}

function weightDoubts({ weightPreKg, weightPostKg }: Measurements, lastKg: number | null): Doubt[] {
  const jump = (from: number | null, to: number | null): Doubt[] =>
    from !== null && to !== null && Math.abs(gramsLost(from, to)) > LARGE_CHANGE_GRAMS
      ? [{ kind: 'weightJumped', from, to }]
      : [];
  const during: Doubt[] =
    weightPreKg !== null && weightPostKg !== null && weightPostKg > weightPreKg
      ? [{ kind: 'weightRose', from: weightPreKg, to: weightPostKg }]
      : jump(weightPreKg, weightPostKg);
  return [...jump(lastKg, weightPreKg ?? weightPostKg), ...during];
}

/** What to confirm before saving. A value that is saved already was confirmed then. */
export function doubtsAbout(session: Session, saved: Session | null, lastKg: number | null): Doubt[] {
  const isNew = (field: keyof Session): boolean => session[field] !== saved?.[field];
  const doubts = isNew('weightPreKg') || isNew('weightPostKg') ? weightDoubts(session, lastKg) : [];
  for (const field of VOLUMES.filter(isNew)) {
    const typed = session[field] ?? 0;
    const ml = fromLitres(typed, field);
    if (ml) doubts.push({ kind: 'litres', typed, ml });
  }
  if (isNew('durationMin') && session.type === 'hemo' && session.durationMin <= LONGEST_HEMO_HOURS)
    doubts.push({ kind: 'hours', typed: session.durationMin, minutes: session.durationMin * 60 });
  return doubts;
}

export interface Pressure {
  systolic: number;
  diastolic: number;
}

/** Very high or low readings that were just taken: new ones, entered up to a day after the session's end. */
export function pressuresToReport(session: Session, saved: Session | null, now: Instant): Pressure[] {
  if (now >= sessionEnd(session) + DAY) return [];
  return PRESSURES.flatMap(([top, bottom]) => {
    const [systolic, diastolic] = [session[top], session[bottom]];
    if (systolic === null || diastolic === null) return [];
    const isNew = systolic !== saved?.[top] || diastolic !== saved[bottom];
    return isNew && (systolic >= 180 || diastolic >= 120 || systolic < LOW_SYSTOLIC)
      ? [{ systolic, diastolic }]
      : [];
  });
}
