import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { DAILY, repeat } from '../../../core/dialysis/__tests__/drafts';
import { doubles } from '../../../core/dialysis/plan';
import { defaultSettings } from '../../../core/settings';
import { DAY, addDays } from '../../../core/time';
import { deletedSessions } from '../../../db/schema';
import { addPlannedSessions } from '../../../db/sessionsChanges';
import { sessionsToday } from '../../../db/sessionsToday';
import { newOpening } from '../editor/opening';
import { startPatient } from './patient';

const FOLLOWING = { scope: 'following' };
const TWO_WEEKS = repeat([1, 3, 5], '2027-01-15');

async function withSeries(fields = TWO_WEEKS) {
  const patient = await startPatient();
  await patient.add(fields);
  return patient;
}

async function extend(patient) {
  const { ending } = await patient.runtime.read(sessionsToday);
  const { draft, extendedSeries } = await patient.runtime.read((db, moment) =>
    newOpening(db, ending.seriesId, defaultSettings('en'), moment),
  );
  return patient.add(draft, { extendedSeries });
}

describe('a repeat', () => {
  test('makes ordinary sessions, and only the first has the readings', async () => {
    const [first, ...rest] = await (await withSeries({ ...TWO_WEEKS, weightPreKg: 72 })).all();
    expect(first.weightPreKg).toBe(72);
    expect(rest).toMatchObject(
      Array(5).fill({ status: 'planned', weightPreKg: null, seriesId: first.seriesId }),
    );
  });

  test('leaves out a first date that is not one of its days, unless it has readings', async () => {
    const tuesdays = repeat([2], '2027-01-10');
    expect(await (await withSeries(tuesdays)).starts()).toEqual(['01-05 07:30']);
    expect(await (await withSeries({ ...tuesdays, weightPreKg: 72 })).starts()).toEqual([
      '01-04 07:30',
      '01-05 07:30',
    ]);
  });

  test('does not double the sessions that are there', async () => {
    const patient = await withSeries();
    expect(await patient.add({ time: '08:00', ...repeat([1, 3, 5], '2027-01-18') })).toMatchObject({
      count: 1,
    });
    expect(await patient.add({ time: '09:00' })).toEqual({ kind: 'timeTaken' });
    expect(await patient.add({ ...repeat([1], '2027-02-01'), weightPreKg: 72 })).toMatchObject({ count: 3 });
    expect(await patient.all()).toHaveLength(9);
  });

  test('from a scan leaves out the sessions that are there too', async () => {
    const patient = await withSeries();
    const [monday] = await patient.all();
    const plans = [0, 1, 1].map((days) => ({
      ...monday,
      scheduledStart: monday.scheduledStart + days * DAY,
    }));
    const made = await patient.write((db, moment) =>
      addPlannedSessions(db, plans, { source: 'scan', newId: randomUUID }, moment),
    );
    expect(made).toBe(1);
    expect(await patient.find('2027-01-05')).toMatchObject({ source: 'scan' });
  });
});

describe('an edit', () => {
  test('asks how far it goes only when the plan changed, and writes nothing until it knows', async () => {
    const patient = await withSeries();
    expect(await patient.edit('2027-01-06', { notes: 'Bloods' })).toMatchObject({ kind: 'saved', count: 1 });
    const before = await patient.all();
    expect(await patient.edit('2027-01-06', { time: '13:00' })).toMatchObject({ kind: 'scope' });
    expect(await patient.all()).toEqual(before);
    await patient.edit('2027-01-06', { time: '13:00' }, { scope: 'one' });
    expect((await patient.starts()).slice(0, 3)).toEqual(['01-04 07:30', '01-06 13:00', '01-08 07:30']);
  });

  test('moves one exchange of each day by the wall clock', async () => {
    const patient = await startPatient({ at: '2027-03-13 06:00', zone: 'America/New_York' });
    await patient.add({ type: 'peritoneal', date: '2027-03-13', ...repeat(DAILY, '2027-03-14', ['22:00']) });
    await patient.edit('2027-03-13 07:30', { time: '01:00' }, FOLLOWING);
    expect(await patient.starts()).toEqual(['03-13 01:00', '03-13 22:00', '03-14 01:00', '03-14 22:00']);
  });

  test('of the day moves that weekday alone', async () => {
    const patient = await withSeries();
    await patient.edit('2027-01-08', { date: '2027-01-09' }, FOLLOWING);
    expect((await patient.starts()).map((start) => start.slice(3, 5))).toEqual([
      '04',
      '06',
      '09',
      '11',
      '13',
      '16',
    ]);
  });

  test('that completes a session does not ask about its time or length', async () => {
    const patient = await withSeries();
    await patient.openAt('2027-01-04 12:00');
    const outcome = await patient.edit('2027-01-04', { time: '08:00', durationMin: 200, wellness: 2 });
    expect(outcome).toMatchObject({ kind: 'saved', count: 1 });
  });

  test('onto another session is refused', async () => {
    const patient = await withSeries();
    expect(await patient.edit('2027-01-06', { date: '2027-01-08' })).toEqual({ kind: 'timeTaken' });
  });
});

test('deleting the following sessions keeps what was logged, and leaves an id and a time for the rest', async () => {
  const patient = await withSeries();
  await patient.openAt('2027-01-11 07:00');
  await patient.edit('2027-01-06', { wellness: 4 });
  await patient.edit('2027-01-11', { weightPreKg: 72 });
  await patient.edit('2027-01-15', { notes: 'Bloods' });
  const { id } = await patient.find('2027-01-08');
  await patient.remove('2027-01-04', 'following');

  expect(await patient.starts()).toEqual(['01-06 07:30', '01-11 07:30', '01-15 07:30']);
  const left = await patient.runtime.read((db) => db.select().from(deletedSessions));
  expect(left).toHaveLength(3);
  expect(left).toContainEqual({ id, deletedAt: patient.clock.now() });
});

test('no change to "this and following" touches an earlier or logged session, or doubles one', async () => {
  const days = ['04', '06', '08', '11', '13', '15'].map((day) => `2027-01-${day}`);
  const edit = fc.record({
    shift: fc.integer({ min: -8, max: 8 }),
    time: fc.constantFrom('07:30', '09:00', '23:00'),
    durationMin: fc.constantFrom(240, 1440),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(days),
      fc.constantFrom(...days),
      fc.option(edit),
      async (logged, day, change) => {
        const patient = await withSeries();
        for (const date of logged) await patient.edit(date, { weightPreKg: 72 });
        const safe = (await patient.all()).filter(
          (_, index) => days[index] < day || (days[index] > day && logged.includes(days[index])),
        );
        if (change) await patient.edit(day, { ...change, date: addDays(day, change.shift) }, FOLLOWING);
        else await patient.remove(day, 'following');

        const after = await patient.all();
        expect(after).toEqual(expect.arrayContaining(safe));
        expect(after).toHaveLength(change ? days.length : safe.length);
        expect(after.filter((one) => after.some((other) => other !== one && doubles(other, one)))).toEqual(
          [],
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('Today warns from a week before a series ends, until it is extended', async () => {
  const patient = await withSeries();
  const ending = async () => (await patient.runtime.read(sessionsToday)).ending;
  await patient.openAt('2027-01-07 23:00');
  expect(await ending()).toBeNull();
  await patient.openAt('2027-01-08 00:00');
  const { last } = await ending();
  expect(patient.local(last)).toBe('2027-01-15 07:30');

  expect(await extend(patient)).toMatchObject({ count: 36 });
  expect((await patient.starts()).slice(6, 9)).toEqual(['01-18 07:30', '01-20 07:30', '01-22 07:30']);
  expect(await ending()).toBeNull();
});

test('"this and following" reaches the sessions that an extension added', async () => {
  const patient = await withSeries();
  await patient.openAt('2027-01-10 08:00');
  await extend(patient);
  await patient.edit('2027-01-13', { time: '13:00' }, FOLLOWING);
  expect((await patient.starts()).at(-1)).toBe('04-09 13:00');
  await patient.remove('2027-01-13', 'following');
  expect(patient.pendingTimes()).toEqual(['2027-01-11 06:30']);
});

test('extending one series leaves the warning for another that runs beside it', async () => {
  const patient = await withSeries(repeat([1, 3], '2027-01-13'));
  await patient.add({ time: '13:00', ...repeat([6], '2027-01-16') });
  await patient.openAt('2027-01-12 08:00');
  await extend(patient);
  await patient.openAt('2027-01-15 08:00');
  const ending = async () => (await patient.runtime.read(sessionsToday)).ending;
  expect(patient.local((await ending()).last)).toBe('2027-01-16 13:00');
  await patient.add({ date: '2027-01-17', ...repeat([5], '2027-03-01') });
  expect(await ending()).toBeNull();
});
