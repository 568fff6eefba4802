import { startPhone } from '../../../test/phone';
import { takeAllItems } from '../../core/doses/agenda';
import { crowdedBy, isRiskyToTake, runOutDate } from '../../core/doses/course';
import { dosesLeft, isLowStock } from '../../core/medications/stock';
import { HOUR } from '../../core/time';
import { answerDoses, dismissDose } from '../../db/doseLog';
import { dosesOn } from '../../db/doses';

const WEEKLY = { scheduleType: 'weekly', weekdays: [1] };
const onToday = async (phone) =>
  (await phone.agenda()).map(({ dose }) => `${phone.local(dose.scheduledAt)} ${dose.status}`);

test('the same Take twice takes stock from 10 to 9, with one log', async () => {
  const phone = await startPhone();
  const id = await phone.add({ stock: 10 });
  await Promise.all([phone.log('2027-01-04'), phone.log('2027-01-04')]);
  expect((await phone.medication(id)).stock).toBe(9);
  expect(await phone.day('2027-01-04')).toEqual(['08:00 taken']);
});

test('a 23:45 dose is still on Today at 00:10, and Take marks that dose only', async () => {
  const phone = await startPhone();
  await phone.add({ times: ['23:45'] });
  await phone.openAt('2027-01-05 00:10');
  expect(await onToday(phone)).toEqual(['2027-01-04 23:45 pending', '2027-01-05 23:45 pending']);
  await phone.log('2027-01-04');
  expect(await onToday(phone)).toEqual(['2027-01-04 23:45 taken', '2027-01-05 23:45 pending']);
});

describe('the latest missed dose of a non-daily medication', () => {
  async function missedOnMonday() {
    const phone = await startPhone();
    await phone.add(WEEKLY);
    await phone.openAt('2027-01-09 10:00');
    return phone;
  }

  test('stays until the next falls due', async () => {
    const phone = await missedOnMonday();
    expect(await onToday(phone)).toEqual(['2027-01-04 08:00 missed']);
    await phone.openAt('2027-01-11 08:00');
    expect(await onToday(phone)).toEqual(['2027-01-11 08:00 pending']);
  });

  test('goes when dismissed, and still counts as missed', async () => {
    const phone = await missedOnMonday();
    const [{ dose }] = await phone.agenda();
    await phone.write((db) => dismissDose(db, dose.id));
    expect(await onToday(phone)).toEqual([]);
    expect(await phone.adherence()).toBe(0);
  });

  test('taken late does not move the series', async () => {
    const phone = await missedOnMonday();
    await phone.log('2027-01-04');
    await phone.openAt('2027-01-09 11:00');
    expect(await onToday(phone)).toEqual([]);
    expect(phone.pendingTimes()[0]).toBe('2027-01-11 08:00');
  });
});

test('a weekly dose taken on Monday, then moved to Tuesdays, makes Take ask first', async () => {
  const phone = await startPhone({ at: '2027-01-04 08:00' });
  await phone.runtime.changeSettings({ showNames: true });
  const id = await phone.add(WEEKLY);
  await phone.log('2027-01-04');
  await phone.edit(id, { weekdays: [2] });
  expect(
    phone.reminders
      .pending()
      .slice(0, 2)
      .map(({ buttons }) => buttons),
  ).toEqual(['snoozeOnly', 'all']);

  await phone.openAt('2027-01-05 08:00');
  const items = await phone.agenda();
  const [{ course, dose }] = items;
  const now = phone.clock.now();
  expect(phone.local(crowdedBy(course, dose, now))).toBe('2027-01-04 08:00');
  expect(isRiskyToTake(course, dose, now)).toBe(true);
  expect(takeAllItems(items, now)).toEqual([]);
});

test('"Take all" never covers two times of one drug', async () => {
  const phone = await startPhone({ at: '2027-03-14 01:00', zone: 'America/New_York' });
  await phone.add({ times: ['02:30', '03:30'] });
  expect(await phone.day('2027-03-14')).toEqual(['03:30 pending', '03:30 pending']);
  expect(takeAllItems(await phone.agenda(), phone.clock.now())).toHaveLength(1);
});

test('a past log’s time and status can be edited', async () => {
  const phone = await startPhone();
  const id = await phone.add({ stock: 10 });
  await phone.log('2027-01-04');
  await phone.openAt('2027-01-20 07:00');
  const [dose] = await phone.doses();
  const answer = (given) => phone.write((db, moment) => answerDoses(db, [dose.id], () => given, moment));

  await answer({ status: 'taken', takenAt: dose.scheduledAt + HOUR });
  expect([(await phone.doses())[0].takenAt, (await phone.medication(id)).stock]).toEqual([
    dose.scheduledAt + HOUR,
    9,
  ]);
  await answer({ status: 'missed' });
  expect([(await phone.doses())[0].takenAt, (await phone.medication(id)).stock]).toEqual([null, 10]);
});

test('adherence covers today and the 29 days before', async () => {
  const phone = await startPhone();
  await phone.add({ endDate: '2027-01-05' });
  await phone.log('2027-01-04');
  await phone.openAt('2027-02-02 23:59');
  expect(await phone.adherence()).toBe(50);
  await phone.openAt('2027-02-03 00:00');
  expect(await phone.adherence()).toBe(0);
});

test('a deleted medication keeps its logs, which still count, and loses its pending doses', async () => {
  const phone = await startPhone();
  const id = await phone.add();
  await phone.log('2027-01-04');
  await phone.remove(id);
  const [entry] = await phone.runtime.read((db) => dosesOn(db, '2027-01-04'));
  expect(entry.medication.deletedAt).toBe(phone.clock.now());
  expect(await phone.doses()).toHaveLength(1);
  expect(await phone.adherence()).toBe(100);
  expect(phone.pendingTimes()).toEqual([]);
});

describe('stock', () => {
  test('one 50 mg tablet takes 30 to 29, which gives the doses left and the run-out date', async () => {
    const phone = await startPhone();
    await phone.add({ strength: 50, stock: 30 });
    await phone.log('2027-01-04');
    const [{ course }] = await phone.agenda();
    expect([course.medication.stock, dosesLeft(course.medication)]).toEqual([29, 29]);
    expect(runOutDate(course, phone.runtime.moment.get())).toBe('2027-02-03');
  });

  test('0.5, take 1, undo is 0.5', async () => {
    const phone = await startPhone();
    const id = await phone.add({ stock: 0.5 });
    await phone.log('2027-01-04');
    expect((await phone.medication(id)).stock).toBe(0);
    await phone.log('2027-01-04', 'pending');
    expect((await phone.medication(id)).stock).toBe(0.5);
  });

  test('1 less four doses of 0.2 meets a threshold of 0.2', async () => {
    const phone = await startPhone();
    const id = await phone.add({
      stock: 1,
      refillThreshold: 0.2,
      doseAmount: 0.2,
      times: ['08:00', '12:00', '16:00', '20:00'],
    });
    await phone.log('2027-01-04');
    const medication = await phone.medication(id);
    expect([medication.stock, isLowStock(medication)]).toEqual([0.2, true]);
  });

  test('untracked stays untracked', async () => {
    const phone = await startPhone();
    const id = await phone.add({ refillThreshold: 5 });
    await phone.log('2027-01-04');
    const medication = await phone.medication(id);
    expect([medication.stock, isLowStock(medication)]).toEqual([null, false]);
  });
});

test('with no threshold, stock is low once less than a dose is left', async () => {
  const phone = await startPhone();
  const id = await phone.add({ doseAmount: 0.4, doseUnit: 'mL', stock: 0.6 });
  expect(isLowStock(await phone.medication(id))).toBe(false);
  await phone.log('2027-01-04');
  expect(isLowStock(await phone.medication(id))).toBe(true);
});
