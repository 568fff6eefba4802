import { session } from '../../../../test/builders';
import type { Session } from '../../dialysis/session';
import { instantAt, momentAt } from '../../time';
import { buildReport, type Period } from '..';

const ZONE = 'Europe/Berlin';

export const at = (local: string) => instantAt(local.slice(0, 10), local.slice(11) || '08:00', ZONE);

export const momentOn = (local: string) => momentAt(at(local), ZONE);

export const NOW = momentOn('2027-11-12 12:00');

export const hemo = (local: string, fields: Partial<Session> = {}) =>
  session({ id: local, scheduledStart: at(local), status: 'completed', ...fields });

export const exchange = (local: string, drainMl: number | null, fields: Partial<Session> = {}) =>
  hemo(local, { type: 'peritoneal', durationMin: 30, fillMl: 2000, drainMl, ...fields });

/** One session a day from 1 November. */
export const daily = (...fields: Partial<Session>[]) =>
  fields.map((each, index) => hemo(`2027-11-0${index + 1}`, each));

export const reportOf = (sessions: Session[], period: Period = { days: 30 }) =>
  buildReport(sessions, period, NOW);
