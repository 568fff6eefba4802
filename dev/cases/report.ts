import { NO_MEASUREMENTS, type Measurements, type Session } from '../../src/core/dialysis/session';
import { buildReport, type Period, type PressureStats, type Stats } from '../../src/core/reports';
import { momentAt } from '../../src/core/time';

type CaseSession = Pick<Session, 'type' | 'durationMin' | 'status'> &
  Partial<Measurements> & { scheduledStart: string };

interface Input {
  zone: string;
  now: string;
  period: Period;
  sessions: CaseSession[];
}

function createSession(given: CaseSession, index: number, timeZone: string): Session {
  return {
    ...NO_MEASUREMENTS,
    id: String(index),
    timeZone,
    notLogged: false,
    reminderOn: false,
    reminderLeadMin: 0,
    notes: '',
    source: 'manual',
    seriesId: null,
    updatedAt: 0,
    ...given,
    scheduledStart: Date.parse(given.scheduledStart),
  };
}

const meanOf = (stats?: Stats | null): number | null => stats?.mean ?? null;

const fluidOf = (fluid: Stats | null): object => ({ totalMl: fluid?.total ?? null, meanMl: meanOf(fluid) });

function pressureOf(stats: PressureStats | null): object {
  return { sys: meanOf(stats?.sys), dia: meanOf(stats?.dia), n: stats?.sys.count ?? 0 };
}

export function answer({ zone, now, period, sessions }: Input): object {
  const records = sessions.map((session, index) => createSession(session, index, zone));
  const report = buildReport(records, period, momentAt(Date.parse(now), zone));
  const { completion, pressure, hemo, peritoneal, wellness } = report;
  return {
    completed: completion.completed,
    missed: completion.missed,
    completionRate: completion.rate,
    bpPre: pressureOf(pressure.before),
    bpPost: pressureOf(pressure.after),
    sysChange: meanOf(pressure.sysChange),
    hemo: { ...fluidOf(hemo.fluid), removalRate: meanOf(hemo.removalRate), gainKg: meanOf(hemo.gainKg) },
    peritoneal: { ...fluidOf(peritoneal.fluid), meanPerDayMl: meanOf(peritoneal.fluidPerDay) },
    wellness: { mean: meanOf(wellness.score), trend: wellness.trend },
  };
}
