import { DAY, MINUTE, type Instant } from '../time';

export const SESSION_TYPES = ['hemo', 'peritoneal'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const SESSION_STATUSES = ['planned', 'completed', 'missed', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const SESSION_SOURCES = ['manual', 'scan'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const LOW_SYSTOLIC = 90;

export interface Measurements {
  bpPreSys: number | null;
  bpPreDia: number | null;
  bpPostSys: number | null;
  bpPostDia: number | null;
  weightPreKg: number | null;
  weightPostKg: number | null;
  targetWeightKg: number | null;
  fluidRemovedMl: number | null;
  fillMl: number | null;
  drainMl: number | null;
  wellness: number | null;
}

export interface Session extends Measurements {
  id: string;
  type: SessionType;
  scheduledStart: Instant;
  /** The IANA time zone in which `scheduledStart` has its intended local time. */
  timeZone: string;
  durationMin: number;
  status: SessionStatus;
  /** Missed by the 24-hour rule, and not by the person's own word. */
  notLogged: boolean;
  reminderOn: boolean;
  reminderLeadMin: number;
  notes: string;
  source: SessionSource;
  /** Shared by the sessions that one repeat or one scan created. */
  seriesId: string | null;
  /** Moved only by a person's action. */
  updatedAt: Instant;
}

export const NO_MEASUREMENTS: Measurements = {
  bpPreSys: null,
  bpPreDia: null,
  bpPostSys: null,
  bpPostDia: null,
  weightPreKg: null,
  weightPostKg: null,
  targetWeightKg: null,
  fluidRemovedMl: null,
  fillMl: null,
  drainMl: null,
  wellness: null,
};

export function sessionEnd(session: Pick<Session, 'scheduledStart' | 'durationMin'>): Instant {
  return session.scheduledStart + session.durationMin * MINUTE;
}

/** The 24-hour rule: a session still planned a day after its end is missed. */
export function hasLapsed(session: Session, now: Instant): boolean {
  return session.status === 'planned' && now >= sessionEnd(session) + DAY;
}

/** Drain less fill where an exchange has both, otherwise the typed figure. Negative means retained. */
export function fluidOf({ type, fillMl, drainMl, fluidRemovedMl }: Session): number | null {
  return type === 'peritoneal' && fillMl !== null && drainMl !== null ? drainMl - fillMl : fluidRemovedMl;
}
