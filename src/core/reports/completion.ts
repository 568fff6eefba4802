import { groupBy } from '../lists';
import { percentOf } from '../numbers';
import type { Entry, Outcome } from './entries';

export const OUTCOMES: readonly Outcome[] = ['completed', 'missed', 'notLogged', 'cancelled', 'planned'];

export interface Completion {
  /** A whole percentage. */
  rate: number | null;
  completed: number;
  /** Includes those not logged. */
  missed: number;
  outcomes: Record<Outcome, number>;
}

export interface SessionDay {
  /** The session that stands for the day in a calendar. A missed one is never hidden. */
  shown: Entry;
  entries: Entry[];
}

const PRECEDENCE: Record<Outcome, number> = {
  missed: 4,
  notLogged: 3,
  completed: 2,
  planned: 1,
  cancelled: 0,
};

export function completionOf(entries: readonly Entry[]): Completion {
  const outcomes = { completed: 0, missed: 0, notLogged: 0, cancelled: 0, planned: 0 };
  for (const { outcome } of entries) outcomes[outcome] += 1;
  const { completed } = outcomes;
  const missed = outcomes.missed + outcomes.notLogged;
  return { rate: percentOf(completed, completed + missed), completed, missed, outcomes };
}

export function sessionDays(entries: readonly Entry[]): SessionDay[] {
  return [...groupBy(entries, (entry) => entry.date).values()].map((day) => ({
    shown: day.reduce((shown, entry) =>
      PRECEDENCE[entry.outcome] > PRECEDENCE[shown.outcome] ? entry : shown,
    ),
    entries: day,
  }));
}
