import fc from 'fast-check';
import { buildReport, changeOf, compareMonths, datesNeeded, headlineOf, type Period } from '..';
import { session } from '../../../../test/builders';
import { SESSION_STATUSES, SESSION_TYPES } from '../../dialysis/session';
import { dateAt, HOUR } from '../../time';
import { html } from '../html';
import { daily, exchange, hemo, NOW, reportOf } from './helpers';

describe('periods', () => {
  test('30 days are local days that include today, and the 30 before are the previous period', () => {
    const starts = ['09-13 23:59', '09-14 00:00', '10-13 23:59', '10-14 00:00', '11-12 23:59', '11-13 00:00'];
    const report = reportOf(starts.map((start) => hemo(`2027-${start}`)));
    expect(report.entries.map(({ id }) => id)).toEqual(['2027-10-14 00:00', '2027-11-12 23:59']);
    expect(report.previous.completion.completed).toBe(2);
  });

  test('only the current month is unfinished', () => {
    expect(['2027-10', '2027-11'].map((month) => reportOf([], { month }).unfinished)).toEqual([false, true]);
  });

  test('a type is singled out only where the period holds both', () => {
    const count = (...sessions: ReturnType<typeof hemo>[]) =>
      buildReport(sessions, { days: 30 }, NOW, 'peritoneal').completion.completed;
    expect(count(...daily({}, {}), exchange('2027-11-05', 2100))).toBe(1);
    expect(count(...daily({}, {}))).toBe(2);
  });

  test('a change is the difference of the figures as shown', () => {
    expect(
      headlineOf('wellness', reportOf(daily({ wellness: 3 }, { wellness: 4 }, { wellness: 4 }))),
    ).toEqual({ value: 3.7 });
    expect(changeOf({ value: 3.7 }, { value: 2.9 })).toEqual({ value: 0.8 });
    expect(changeOf({ value: 144, dia: 82 }, { value: 154, dia: 80 })).toEqual({ value: -10, dia: 2 });
  });
});

describe('for any sessions', () => {
  const maybe = (min: number, max: number, per = 1) =>
    fc.option(fc.integer({ min, max }).map((value) => value / per));
  const anySession = fc.record({
    id: fc.uuid(),
    scheduledStart: fc.integer({ min: -2400, max: 48 }).map((hours) => NOW.now + hours * HOUR),
    type: fc.constantFrom(...SESSION_TYPES),
    status: fc.constantFrom('completed', 'completed', ...SESSION_STATUSES),
    weightPreKg: maybe(7000, 7500, 100),
    weightPostKg: maybe(6800, 7200, 100),
    fluidRemovedMl: maybe(0, 8000),
    wellness: maybe(1, 5),
  });
  const anySessions = fc.uniqueArray(anySession.map(session), {
    selector: (one) => one.scheduledStart,
    size: 'medium',
  });
  const anyPeriod = fc.constantFrom<Period>(
    { days: 30 },
    { days: 90 },
    { month: '2027-10' },
    { month: '2027-11' },
  );

  test('neither their order nor those outside the dates needed change the report', () => {
    fc.assert(
      fc.property(anySessions, anyPeriod, (sessions, period) => {
        const { from, to } = datesNeeded(period, NOW);
        const needed = sessions.filter(({ scheduledStart }) => {
          const date = dateAt(scheduledStart, NOW.zone);
          return date >= from && date <= to;
        });
        expect(reportOf(needed.reverse(), period)).toEqual(reportOf(sessions, period));
      }),
    );
  });

  test('exchanges and cancelled sessions never move a hemodialysis figure', () => {
    fc.assert(
      fc.property(anySessions, anyPeriod, (sessions, period) => {
        const kept = sessions.filter(({ type, status }) => type === 'hemo' && status !== 'cancelled');
        expect(reportOf(kept, period).hemo).toEqual(reportOf(sessions, period).hemo);
      }),
    );
  });

  test('the months side by side agree with a month’s own report and its previous period', () => {
    fc.assert(
      fc.property(anySessions, (sessions) => {
        const [october, november] = compareMonths(sessions, '2027-11', NOW).slice(4);
        const { previous, completion, hemo, peritoneal, wellness } = reportOf(sessions, { month: '2027-11' });
        expect(october).toMatchObject(previous);
        expect(november).toMatchObject({ completion, hemo, peritoneal, wellness, unfinished: true });
      }),
    );
  });
});

test('any text put in a page stays that text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const inner = html`<p>${[text, null]}</p>`.markup.slice(3, -4);
      expect(inner).not.toMatch(/[<>"']/);
      expect(inner.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
    }),
  );
});
