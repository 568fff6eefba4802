import { startPhone } from '../../../test/phone';
import { nextDose } from '../../core/doses/course';
import { HOUR } from '../../core/time';
import { loadCourses } from '../../db/courses';
import { takeMissedDoses, answerDoses } from '../../db/doseLog';

const nextDue = (phone) =>
  phone.runtime.read(async (db, moment) =>
    phone.local(nextDose((await loadCourses(db, moment))[0], moment).scheduledAt),
  );

test('doses are stored for a rolling 14 days', async () => {
  const phone = await startPhone();
  await phone.add();
  expect((await phone.doses()).at(-1).localDate).toBe('2027-01-17');
  await phone.openAt('2027-01-05 07:00');
  expect((await phone.doses()).at(-1).localDate).toBe('2027-01-18');
});

test('an injection every 84 days shows its next date and has a pending reminder', async () => {
  const phone = await startPhone();
  await phone.add({ scheduleType: 'everyNDays', intervalDays: 84, startDate: '2027-01-01' });
  expect(await nextDue(phone)).toBe('2027-03-26 08:00');
  expect(phone.pendingTimes()[0]).toBe('2027-03-26 08:00');
});

test('day-based schedules keep their clock time over daylight saving', async () => {
  const phone = await startPhone({ at: '2027-03-13 07:00', zone: 'America/New_York' });
  await phone.add({ scheduleType: 'everyNDays', intervalDays: 2 });
  expect(phone.pendingTimes().slice(0, 2)).toEqual(['2027-03-13 08:00', '2027-03-15 08:00']);
});

test('an hourly schedule counts elapsed hours, over daylight saving, a flight and an edit of its notes', async () => {
  const phone = await startPhone({ at: '2027-03-13 07:00', zone: 'America/New_York' });
  const id = await phone.add({ scheduleType: 'everyNHours', intervalHours: 12 });
  expect(phone.pendingTimes().slice(1, 3)).toEqual(['2027-03-13 20:00', '2027-03-14 09:00']);
  const instants = phone.reminders.pending().map(({ fireAt }) => fireAt);
  await phone.flyTo('Asia/Tokyo');
  await phone.edit(id, { notes: 'With food' });
  expect(phone.reminders.pending().map(({ fireAt }) => fireAt)).toEqual(instants);
});

test('a past start date only sets the phase', async () => {
  const phone = await startPhone();
  await phone.add({ scheduleType: 'everyNDays', intervalDays: 7, startDate: '2026-01-07' });
  expect(await nextDue(phone)).toBe('2027-01-06 08:00');
  expect(await phone.doses('2026')).toEqual([]);
  expect(await phone.adherence()).toBeNull();
});

test('nothing is due before the start date or after the end date, which is included', async () => {
  const phone = await startPhone();
  await phone.add({ startDate: '2027-01-06', endDate: '2027-01-07' });
  expect(phone.pendingTimes()).toEqual(['2027-01-06 08:00', '2027-01-07 08:00']);
});

test('a dose from earlier on the day of adding has four hours from the adding', async () => {
  const phone = await startPhone({ at: '2027-01-04 15:00' });
  await phone.add();
  await phone.openAt('2027-01-04 18:59');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 pending']);
  await phone.openAt('2027-01-04 19:00');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed']);
});

describe('an edit', () => {
  test('of 16:00 to 17:50 at noon leaves one dose and one reminder', async () => {
    const phone = await startPhone({ at: '2027-01-04 12:00' });
    await phone.edit(await phone.add({ times: ['16:00'] }), { times: ['17:50'] });
    expect(await phone.day('2027-01-04')).toEqual(['17:50 pending']);
    expect(phone.pendingTimes().slice(0, 2)).toEqual(['2027-01-04 17:50', '2027-01-05 17:50']);
  });

  test.each([
    [['08:00'], ['09:00'], ['08:00 taken']],
    [
      ['08:00', '20:00'],
      ['08:00', '21:00'],
      ['08:00 taken', '21:00 pending'],
    ],
    [
      ['08:00', '20:00'],
      ['09:00', '21:00'],
      ['08:00 taken', '21:00 pending'],
    ],
  ])('of %j to %j after 08:00 was taken gives %j', async (before, after, day) => {
    const phone = await startPhone({ at: '2027-01-04 08:00' });
    const id = await phone.add({ times: before });
    await phone.log('2027-01-04 08:00');
    await phone.edit(id, { times: after });
    expect(await phone.day('2027-01-04')).toEqual(day);
    expect(phone.pendingTimes()).not.toContain('2027-01-04 09:00');
    await phone.openAt('2027-01-06 07:00');
    expect(await phone.day('2027-01-04')).toHaveLength(day.length);
  });

  test('after a missed dose neither counts it twice nor drops a later one', async () => {
    const phone = await startPhone();
    const id = await phone.add({ times: ['08:00', '20:00'] });
    await phone.openAt('2027-01-04 13:00');
    await phone.edit(id, { times: ['09:00', '20:00'] });
    expect(await phone.day('2027-01-04')).toEqual(['08:00 missed', '20:00 pending']);
    await phone.edit(id, { times: ['14:00', '20:00'] });
    await phone.openAt('2027-01-04 14:00');
    await phone.log('2027-01-04 14:00');
    await phone.log('2027-01-04 08:00', 'skipped');
    expect(await phone.day('2027-01-04')).toEqual(['08:00 skipped', '14:00 taken', '20:00 pending']);
  });

  test('of the amount changes pending doses and no log', async () => {
    const phone = await startPhone();
    const id = await phone.add({ times: ['08:00', '20:00'] });
    await phone.log('2027-01-04 08:00');
    await phone.edit(id, { doseAmount: 2 });
    expect((await phone.doses('2027-01-04')).map(({ amount }) => amount)).toEqual([1, 2]);
  });
});

test('weeks unopened are filled in as missed, with no old reminders, and a day can be marked taken', async () => {
  const phone = await startPhone();
  await phone.add({ times: ['08:00', '20:00'] });
  await phone.reminders.cancelAll();
  await phone.openAt('2027-02-01 07:00');
  expect((await phone.doses('2027-01')).map(({ status }) => status)).toEqual(Array(56).fill('missed'));
  expect(phone.reminders.delivered()).toEqual([]);
  await phone.write((db, moment) => takeMissedDoses(db, '2027-01-25', moment));
  expect(await phone.day('2027-01-25')).toEqual(['08:00 taken', '20:00 taken']);
});

test('a clock that was wrongly set ahead loses no coming dose', async () => {
  const phone = await startPhone();
  await phone.add();
  const { instant } = phone.clock;
  await phone.openAt('2027-02-10 13:00');
  await phone.openAt('2027-01-04 07:00');
  expect((await phone.doses()).map(({ status }) => status)).toEqual(Array(14).fill('pending'));
  expect(phone.reminders.pending()[0].fireAt).toBe(instant + HOUR);
});

test('a clock that was wrongly set back makes no missed doses from before a medication was added', async () => {
  const phone = await startPhone();
  await phone.add({ startDate: '2026-01-07' });
  await phone.openAt('2020-01-01 00:00');
  await phone.openAt('2027-01-04 07:30');
  expect(await phone.doses('2026')).toHaveLength(0);
  expect(phone.pendingTimes()[0]).toBe('2027-01-04 08:00');
});

test('an evening dose taken and then moved is not due again because the morning one was missed', async () => {
  const phone = await startPhone();
  const id = await phone.add({ times: ['08:00', '20:00'] });
  await phone.openAt('2027-01-04 20:00');
  await phone.log('2027-01-04 20');
  await phone.edit(id, { times: ['08:00', '21:00'] });
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed', '20:00 taken']);
  await phone.openAt('2027-01-04 20:05');
  await phone.log('2027-01-04 08');
  await phone.log('2027-01-04 08', 'pending');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed', '20:00 taken']);
});

test('correcting a log after an edit brings no dose back', async () => {
  const phone = await startPhone();
  const id = await phone.add({ times: ['08:00', '14:00'] });
  await phone.log('2027-01-04');
  await phone.edit(id, { times: ['14:00', '20:00'] });
  await phone.openAt('2027-01-04 15:00');
  const [dose] = await phone.doses('2027-01-04 14');
  const onTime = () => ({ status: 'taken', takenAt: dose.scheduledAt });
  await phone.write((db, moment) => answerDoses(db, [dose.id], onTime, moment));
  expect(await phone.day('2027-01-04')).toEqual(['08:00 taken', '14:00 taken']);
});

test('a missed dose moved to the evening is still due after Skip on the old one', async () => {
  const phone = await startPhone();
  const id = await phone.add({ scheduleType: 'everyNDays', intervalDays: 7 });
  await phone.openAt('2027-01-04 13:00');
  await phone.edit(id, { times: ['20:00'] });
  await phone.openAt('2027-01-04 13:01');
  await phone.log('2027-01-04 08', 'skipped');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 skipped', '20:00 pending']);
});
