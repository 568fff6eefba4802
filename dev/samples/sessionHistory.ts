import { sessionEnd, type Session } from '../../src/core/dialysis/session';
import { DAY, addDays, datesIn, instantAt, weekdayOf, type Moment } from '../../src/core/time';
import { session } from '../../test/builders';
import { seededRandom } from './sample';

type Random = () => number;

const toStep = (value: number, step: number): number => Number((Math.round(value / step) * step).toFixed(2));
const near = (random: Random, middle: number, spread: number, step = 1): number =>
  toStep(middle + (random() + random() - 1) * spread, step);
const score = (random: Random, middle: number): number => Math.min(5, Math.max(1, near(random, middle, 1.4)));

/** What went differently, by how many sessions ago. */
const HEMO_EVENTS: Record<number, Partial<Session>> = {
  6: { status: 'missed', notes: 'No transport' },
  10: { status: 'cancelled', notes: 'Unit closed' },
  19: { status: 'missed', notLogged: true },
  31: { status: 'missed', notes: 'Fever, stayed at home' },
  47: { status: 'missed', notLogged: true },
  55: { status: 'cancelled' },
  66: { status: 'missed' },
};

const EXCHANGE_EVENTS: Record<number, Partial<Session>> = {
  22: { status: 'missed', notLogged: true },
  45: { status: 'missed', notes: 'Away from home' },
  70: { status: 'cancelled', notes: 'Clinic visit' },
};

/** `progress` runs from 0 to 1 over the history, in which pressure falls and wellness rises. */
function hemoReadings(random: Random, progress: number, lastKg: number, daysSince: number): Partial<Session> {
  const targetWeightKg = progress < 0.6 ? 71 : 70.5;
  const weightPreKg = near(random, lastKg + Math.min(4.2, 0.4 + daysSince * 0.74), 0.5, 0.1);
  const weightPostKg = Math.max(near(random, targetWeightKg + 0.1, 0.4, 0.1), toStep(weightPreKg - 3.9, 0.1));
  const lost = weightPreKg - weightPostKg;
  const dipped = lost > 3.3;
  return {
    status: 'completed',
    targetWeightKg,
    weightPreKg,
    weightPostKg,
    bpPreSys: near(random, 156 - 15 * progress, 14),
    bpPreDia: near(random, 88 - 7 * progress, 8),
    bpPostSys: dipped ? near(random, 86, 3) : near(random, 136 - 10 * progress, 14),
    bpPostDia: dipped ? near(random, 54, 4) : near(random, 79 - 5 * progress, 8),
    fluidRemovedMl: random() < 0.06 ? null : near(random, lost * 1000 + 100, 120, 50),
    wellness: random() < 0.1 ? null : score(random, dipped ? 1.6 : 2.6 + 1.5 * progress),
    notes: dipped ? 'Cramps and dizziness in the last hour' : '',
    ...(!dipped && random() < 0.07 && { bpPostSys: null, bpPostDia: null }),
  };
}

/** Monday, Wednesday and Friday for `days` back and four weeks ahead. */
export function hemoHistory({ now, zone, today }: Moment, days: number): Session[] {
  const random = seededRandom(days);
  const seriesId = crypto.randomUUID();
  const planned = datesIn({ from: addDays(today, -days), to: addDays(today, 28) })
    .filter((date) => [1, 3, 5].includes(weekdayOf(date)))
    .map((date) => instantAt(date, '07:30', zone))
    .map((start) =>
      session({
        id: crypto.randomUUID(),
        seriesId,
        scheduledStart: start,
        timeZone: zone,
        updatedAt: Math.min(start, now),
      }),
    );
  const ended = planned.filter((one) => sessionEnd(one) <= now).length;

  let last = { kg: 71, at: now - (days + 2) * DAY };
  return planned.map((one, index) => {
    if (index >= ended) return one;
    const daysSince = (one.scheduledStart - last.at) / DAY;
    const outcome = HEMO_EVENTS[ended - index] ?? hemoReadings(random, index / ended, last.kg, daysSince);
    if (outcome.weightPostKg) last = { kg: outcome.weightPostKg, at: one.scheduledStart };
    return { ...one, ...outcome };
  });
}

const EXCHANGE_TIMES = ['07:00', '12:00', '17:00', '22:00'];

/** The day's first exchange drains the long night dwell, and comes with the weighing and the pressure. */
function exchangeReadings(random: Random, progress: number, index: number): Partial<Session> {
  const first = index % EXCHANGE_TIMES.length === 0;
  const poorDay = Math.floor(index / EXCHANGE_TIMES.length) % 19 === 14;
  const removed = poorDay ? -60 : first ? 20 : 220 + 70 * progress;
  return {
    status: 'completed',
    fillMl: 2000,
    drainMl: random() < 0.015 ? null : near(random, 2000 + removed, 150, 10),
    ...(first && {
      bpPreSys: poorDay ? near(random, 88, 5) : near(random, 141 - 10 * progress, 12),
      bpPreDia: poorDay ? near(random, 56, 4) : near(random, 86 - 6 * progress, 7),
      weightPostKg: near(random, 63.4 - 0.8 * progress, 0.5, 0.1),
      wellness: random() < 0.12 ? null : score(random, poorDay ? 2 : 3.1 + progress),
    }),
    ...(first &&
      !poorDay &&
      random() < 0.5 && {
        bpPostSys: near(random, 136 - 10 * progress, 12),
        bpPostDia: near(random, 83 - 6 * progress, 7),
      }),
  };
}

/** Four peritoneal exchanges a day for `days` back and two weeks ahead. */
export function exchangeHistory({ now, zone, today }: Moment, days: number): Session[] {
  const random = seededRandom(days);
  const seriesId = crypto.randomUUID();
  const planned = datesIn({ from: addDays(today, -days), to: addDays(today, 14) })
    .flatMap((date) => EXCHANGE_TIMES.map((time) => instantAt(date, time, zone)))
    .map((start) =>
      session({
        id: crypto.randomUUID(),
        seriesId,
        type: 'peritoneal',
        scheduledStart: start,
        timeZone: zone,
        durationMin: 30,
        reminderLeadMin: 15,
        updatedAt: Math.min(start, now),
      }),
    );
  const ended = planned.filter((one) => sessionEnd(one) <= now).length;
  return planned.map((one, index) =>
    index < ended
      ? {
          ...one,
          ...(EXCHANGE_EVENTS[(ended - index) % 83] ?? exchangeReadings(random, index / ended, index)),
        }
      : one,
  );
}
