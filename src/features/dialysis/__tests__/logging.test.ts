import { session } from '../../../../test/builders';
import { DAILY, repeat } from '../../../core/dialysis/__tests__/drafts';
import { nextSession, saveSessions } from '../../../db/sessions';
import { setSessionStatus } from '../../../db/sessionsChanges';
import { sessionPages } from '../../../db/sessionsList';
import { startPatient } from './patient';

const ONE_WEEK = repeat([1, 3, 5], '2027-01-08');

test('a session is missed 24 hours after its end, and Done still completes it', async () => {
  const patient = await startPatient();
  await patient.add();
  const [{ id, updatedAt }] = await patient.all();
  await patient.openAt('2027-01-05 11:29');
  expect(await patient.all()).toMatchObject([{ status: 'planned' }]);
  await patient.openAt('2027-01-05 11:30');
  expect(await patient.all()).toMatchObject([{ status: 'missed', notLogged: true, updatedAt }]);
  await patient.write((db, { now }) => setSessionStatus(db, id, 'completed', now));
  expect(await patient.all()).toMatchObject([{ status: 'completed', notLogged: false }]);
});

test('a weight far from the last is confirmed, not blocked', async () => {
  const patient = await startPatient({ at: '2027-01-06 12:00' });
  await patient.add({ ...ONE_WEEK, weightPostKg: 70 });
  expect(await patient.edit('2027-01-06', { weightPreKg: 77 })).toEqual({
    kind: 'doubts',
    doubts: [{ kind: 'weightJumped', from: 70, to: 77 }],
  });
  expect(await patient.find('2027-01-06')).toMatchObject({ weightPreKg: null });
  await patient.edit('2027-01-06', { weightPreKg: 77 }, { confirmed: true });
  expect(await patient.find('2027-01-06')).toMatchObject({ weightPreKg: 77 });
});

test('the target weight comes from the previous session, past one that was not logged', async () => {
  const patient = await startPatient();
  await patient.add({ ...ONE_WEEK, targetWeightKg: 70.5 });
  expect((await patient.open('2027-01-08')).draft.targetWeightKg).toBeNull();
  await patient.openAt('2027-01-08 07:00');
  expect((await patient.open('2027-01-08')).draft.targetWeightKg).toBe(70.5);
});

test('a session added weeks ahead does not bring back an old target', async () => {
  const patient = await startPatient();
  await patient.add({ ...ONE_WEEK, targetWeightKg: 70.5 });
  await patient.add({ date: '2027-01-25', targetWeightKg: 70.5 });
  await patient.add({ date: '2027-01-27', targetWeightKg: 68 });
  await patient.openAt('2027-01-25 07:00');
  await patient.edit('2027-01-08', { targetWeightKg: 69 });
  expect((await patient.open('2027-01-25')).draft.targetWeightKg).toBe(69);
  expect((await patient.open('2027-01-27')).draft.targetWeightKg).toBe(68);
});

test('each of two sessions that a merge left at one time can be logged', async () => {
  const patient = await startPatient();
  await patient.write((db, { now }) =>
    saveSessions(
      db,
      ['a', 'b'].map((id) => session({ id, scheduledStart: now })),
    ),
  );
  expect(await patient.edit('2027-01-04', { wellness: 3 })).toMatchObject({ kind: 'saved' });
});

test('the list is read in whole days', async () => {
  const patient = await startPatient();
  await patient.add({ type: 'peritoneal', ...repeat(DAILY, '2027-01-10', ['00:00', '23:59']) });
  await patient.openAt('2027-01-08 12:00');
  const { today, upcoming, past } = await patient.runtime.read((db, moment) =>
    sessionPages(db, { upcoming: 4, past: 4 }, moment),
  );
  const days = (sessions) =>
    sessions.map(({ scheduledStart }) => patient.local(scheduledStart).slice(8, 10)).join();
  expect(days(today)).toBe('08,08,08');
  expect([days(upcoming.sessions), upcoming.more]).toEqual(['09,09,09,10,10,10', false]);
  expect([days(past.sessions), past.more]).toEqual(['07,07,07,06,06,06', true]);
});

describe('reminders', () => {
  test('come at the lead time, or at the start when that is sooner', async () => {
    const patient = await startPatient();
    await patient.add(ONE_WEEK);
    expect(patient.pendingTimes()).toEqual(['2027-01-04 07:30', '2027-01-06 06:30', '2027-01-08 06:30']);
    expect(JSON.stringify(patient.reminders.pending())).not.toMatch(/dialysis/i);
  });

  test('are not repeated when the app opens between the reminder and the start', async () => {
    const patient = await startPatient({ at: '2027-01-04 06:00' });
    await patient.add();
    await patient.openAt('2027-01-04 06:45');
    await patient.openAt('2027-01-04 07:00');
    expect(patient.pendingTimes()).toEqual([]);
  });

  test('are scheduled again when a session is rescheduled after its reminder', async () => {
    const patient = await startPatient({ at: '2027-01-04 06:00' });
    await patient.add();
    await patient.openAt('2027-01-04 07:00');
    await patient.edit('2027-01-04', { time: '07:45' });
    expect(patient.pendingTimes()).toEqual(['2027-01-04 07:45']);
  });

  test('are restored after a clock that was ahead is corrected', async () => {
    const patient = await startPatient({ at: '2027-01-04 06:00' });
    await patient.add(ONE_WEEK);
    await patient.openAt('2027-03-01 06:00');
    await patient.openAt('2027-01-04 06:00');
    expect(patient.pendingTimes()).toEqual(['2027-01-04 06:30', '2027-01-06 06:30', '2027-01-08 06:30']);
  });

  test('follow an edit, a cancellation and a delete, and outlast a change of mode', async () => {
    const patient = await startPatient();
    await patient.add(ONE_WEEK);
    await patient.edit('2027-01-04', { chosenStatus: 'cancelled' });
    await patient.runtime.changeSettings({ mode: 'hrt' });
    await patient.edit('2027-01-06', { time: '13:00', reminderLeadMin: 30 }, { scope: 'following' });
    expect(patient.pendingTimes()).toEqual(['2027-01-06 12:30', '2027-01-08 12:30']);
    expect(await patient.runtime.read((db, { now }) => nextSession(db, now))).toEqual(
      await patient.find('2027-01-06'),
    );

    await patient.remove('2027-01-06', 'one');
    expect(patient.pendingTimes()).toEqual(['2027-01-08 12:30']);
    await patient.edit('2027-01-08', { reminderOn: false });
    expect(patient.pendingTimes()).toEqual([]);
  });

  test('of the largest repeat are the soonest 60, and go with it', async () => {
    const patient = await startPatient();
    const moreTimes = ['09:00', '11:00', '13:00', '15:00', '17:00', '19:00', '21:00'];
    await patient.add({ type: 'peritoneal', ...repeat(DAILY, '2028-01-05', moreTimes) });
    expect(patient.pendingTimes()).toHaveLength(60);
    expect(patient.pendingTimes().at(-1)).toBe('2027-01-11 12:00');
    await patient.remove('2027-01-04', 'following');
    expect([await patient.all(), patient.pendingTimes()]).toEqual([[], []]);
  });
});
