import { sessionEnd, type Session, type SessionType } from '../../../core/dialysis/session';
import { RESULTS, hasReadings } from '../../../core/dialysis/status';
import type { Instant } from '../../../core/time';
import type { Measure } from './values';

export const MEASURES = {
  fillMl: { label: 'fill', unit: 'mL' },
  drainMl: { label: 'drain', unit: 'mL' },
  bpPreSys: { label: 'systolic', unit: 'mmHg', side: 'before' },
  bpPreDia: { label: 'diastolic', unit: 'mmHg', side: 'before' },
  weightPreKg: { label: 'weight', unit: 'kg', side: 'before' },
  targetWeightKg: { label: 'target', unit: 'kg' },
  bpPostSys: { label: 'systolic', unit: 'mmHg', side: 'after' },
  bpPostDia: { label: 'diastolic', unit: 'mmHg', side: 'after' },
  weightPostKg: { label: 'weight', unit: 'kg', side: 'after' },
  fluidRemovedMl: { label: 'fluid', unit: 'mL' },
} as const satisfies Record<Measure, object>;

const VITALS = {
  bpPreSys: 'bpPreDia',
  bpPreDia: 'weightPreKg',
  weightPreKg: 'bpPostSys',
  bpPostSys: 'bpPostDia',
  bpPostDia: 'weightPostKg',
} as const;

/** Where the keypad's Next key goes. It passes over the target, which seldom changes, and stops after a drain. */
export const NEXT_MEASURE: Record<SessionType, Partial<Record<Measure, Measure>>> = {
  hemo: { ...VITALS, targetWeightKg: 'bpPostSys', weightPostKg: 'fluidRemovedMl' },
  peritoneal: { ...VITALS, fillMl: 'drainMl' },
};

/** The field in which an ended session with no results opens its keypad. */
export function firstMeasure(session: Session, now: Instant): Measure | null {
  const ruledOut = session.status === 'cancelled' || (session.status === 'missed' && !session.notLogged);
  if (ruledOut || sessionEnd(session) > now || RESULTS.some((field) => session[field] !== null)) return null;
  if (session.type === 'peritoneal') return session.fillMl === null ? 'fillMl' : 'drainMl';
  return hasReadings(session) ? 'bpPostSys' : 'bpPreSys';
}
