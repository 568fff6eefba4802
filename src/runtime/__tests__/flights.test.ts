import { startPhone } from '../../../test/phone';
import { snoozeDoses } from '../../db/doseLog';

async function inParis(fields) {
  const phone = await startPhone({ at: '2027-01-04 07:00', zone: 'Europe/Paris' });
  await phone.add({ times: ['21:00'], ...fields });
  return phone;
}

test('a dose taken before flying west is not due again, and pending doses move', async () => {
  const phone = await startPhone({ at: '2027-01-04 21:00' });
  await phone.add({ times: ['21:00'] });
  await phone.log('2027-01-04');
  await phone.flyTo('Europe/Paris');
  expect(await phone.day('2027-01-04')).toEqual(['15:00 taken']);
  expect(phone.pendingTimes()[0]).toBe('2027-01-05 21:00');
});

test.each([
  [true, '2027-01-05 02:10'],
  [false, undefined],
])(
  'a dose that a flight east skips over can be taken, and with reminders %s is called at %s',
  async (remindersOn, call) => {
    const phone = await inParis({ scheduleType: 'everyNDays', intervalDays: 84, remindersOn });
    phone.sleepUntil('2027-01-04 20:00');
    await phone.flyTo('Asia/Ho_Chi_Minh');
    expect(await phone.day('2027-01-04')).toEqual(['21:00 pending']);
    expect(phone.pendingTimes()[0]).toBe(call);
  },
);

test('a reminder that rings by the old zone leads to a dose that has its four hours', async () => {
  const phone = await inParis();
  phone.sleepUntil('2027-01-04 21:01');
  await phone.flyTo('Asia/Ho_Chi_Minh');
  await phone.openAt('2027-01-05 06:59');
  expect(await phone.day('2027-01-04')).toEqual(['21:00 pending']);
  expect(phone.reminders.delivered()).toHaveLength(1);
  await phone.openAt('2027-01-05 07:00');
  expect(await phone.day('2027-01-04')).toEqual(['21:00 missed']);
});

test('a snooze moves with its dose', async () => {
  const phone = await inParis();
  const [{ id }] = await phone.doses();
  await phone.write((db, moment) => snoozeDoses(db, [id], moment));
  await phone.flyTo('Asia/Ho_Chi_Minh');
  expect(phone.pendingTimes()[0]).toBe('2027-01-04 21:10');
});
