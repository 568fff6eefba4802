import { LOW_SYSTOLIC } from '../dialysis/session';
import type { Entry, Pressure } from './entries';

/** Context for a talk with the care team, never personal targets. */
export const REFERENCE = {
  before: { sys: 140, dia: 90 },
  after: { sys: 130, dia: 80 },
  lowSystolic: LOW_SYSTOLIC,
  removalRate: 13,
  gainPercent: 4,
} as const;

const FINDING_KINDS = ['missed', 'lowPressure', 'fastRemoval', 'largeGain'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export interface Finding {
  kind: FindingKind;
  /** Newest first, and never empty. */
  entries: Entry[];
}

export function isLow(reading: Pressure | null): boolean {
  return reading !== null && reading.sys < REFERENCE.lowSystolic;
}

export const isFinding: Record<FindingKind, (entry: Entry) => boolean> = {
  missed: ({ outcome }) => outcome === 'missed' || outcome === 'notLogged',
  lowPressure: ({ before, after }) => isLow(before) || isLow(after),
  fastRemoval: ({ removalRate }) => removalRate !== null && removalRate > REFERENCE.removalRate,
  largeGain: ({ gain }) => gain !== null && gain.percent >= REFERENCE.gainPercent,
};

export function findingsOf(entries: readonly Entry[]): Finding[] {
  return FINDING_KINDS.map((kind) => ({ kind, entries: entries.filter(isFinding[kind]).reverse() })).filter(
    (finding) => finding.entries.length > 0,
  );
}
