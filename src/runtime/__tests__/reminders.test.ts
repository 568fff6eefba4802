import { startPhone } from '../../../test/phone';

const FOUR_TIMES = ['08:00', '12:00', '18:00', '22:00'];
const press = (phone, action) =>
  phone.runtime.respond({ notificationId: phone.reminders.delivered().at(-1).id, action });

test('doses due together share a notification, so 15 a day fill the 60 places in 15 days', async () => {
  const phone = await startPhone();
  for (const times of [FOUR_TIMES, FOUR_TIMES, FOUR_TIMES, FOUR_TIMES.slice(1)]) await phone.add({ times });
  expect(phone.pendingTimes()).toHaveLength(60);
  expect(phone.local(phone.runtime.reminders.status.get().reach)).toBe('2027-01-18 22:00');
  const asking = phone.reminders.pending().map(({ body }) => body.includes('Open Tidekeep'));
  expect(asking).toEqual([...Array(57).fill(false), true, true, true]);
});

test('a plan that fits does not ask to open the app', async () => {
  const phone = await startPhone();
  await phone.add({ times: FOUR_TIMES, endDate: '2027-01-18' });
  expect(phone.pendingTimes()).toHaveLength(60);
  expect(JSON.stringify(phone.reminders.pending())).not.toContain('Open Tidekeep');
});

test('a reminder names no medicine until names are shown', async () => {
  const phone = await startPhone();
  await phone.add({ strength: 0.25 });
  expect(JSON.stringify(phone.reminders.pending())).not.toMatch(/estradiol/i);
  expect(phone.reminders.pending()[0].buttons).toBe('snoozeOnly');
  await phone.runtime.changeSettings({ showNames: true });
  await phone.runtime.reminders.settled();
  expect(phone.reminders.pending()[0]).toMatchObject({ body: 'Estradiol 0.25 mg: 1 tablet', buttons: 'all' });
});

test('a snooze survives a rebuild, counts toward the 60 and leaves the 4-hour rule alone', async () => {
  const phone = await startPhone();
  await phone.add();
  phone.sleepUntil('2027-01-04 11:55');
  await press(phone, 'snooze');
  expect(phone.reminders.delivered()).toEqual([]);
  await phone.openAt('2027-01-04 12:00');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed']);
  expect(phone.pendingTimes()[0]).toBe('2027-01-04 12:05');
  expect(phone.pendingTimes()).toHaveLength(60);
});

test('a delivered reminder goes once all its doses are logged', async () => {
  const phone = await startPhone();
  await phone.add();
  const second = await phone.add({ name: 'Spironolactone' });
  await phone.openAt('2027-01-04 08:01');
  await phone.remove(second);
  expect(phone.reminders.delivered()).toHaveLength(1);
  await phone.log('2027-01-04');
  expect(phone.reminders.delivered()).toEqual([]);
});

test('a shared reminder targets its first dose, and its button acts once on exactly the doses it lists', async () => {
  const phone = await startPhone();
  const ids = [
    await phone.add({ name: 'A', stock: 5 }),
    await phone.add({ name: 'B', stock: 5 }),
    await phone.add({ name: 'C', stock: 5, remindersOn: false }),
  ];
  phone.sleepUntil('2027-01-04 08:00');
  const [{ id: notificationId, targetId }] = phone.reminders.delivered();
  expect((await phone.doses()).find(({ id }) => id === targetId).medicationId).toBe(ids[0]);
  await Promise.all([1, 2].map(() => phone.runtime.respond({ notificationId, action: 'take' })));
  expect((await Promise.all(ids.map(phone.medication))).map(({ stock }) => stock)).toEqual([4, 4, 5]);
});

test('Take covers one time of a drug when a snooze runs into the next', async () => {
  const phone = await startPhone();
  await phone.add({ times: ['08:00', '12:00'] });
  phone.sleepUntil('2027-01-04 11:50');
  await press(phone, 'snooze');
  phone.sleepUntil('2027-01-04 12:00');
  await press(phone, 'take');
  await phone.runtime.refresh();
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed', '12:00 taken']);
});

test('a button works on a dose beyond the stored 14 days, with the app left asleep until then', async () => {
  const phone = await startPhone();
  await phone.add({ scheduleType: 'everyNDays', intervalDays: 84, startDate: '2027-01-01' });
  phone.sleepUntil('2027-03-26 08:00');
  await press(phone, 'take');
  expect(await phone.day('2027-03-26')).toEqual(['08:00 taken']);
});

test('a rebuild cancels nothing that is still planned, and restores alarms that the system lost', async () => {
  const phone = await startPhone();
  await phone.add();
  const before = phone.reminders.pending();
  const cancel = jest.spyOn(phone.reminders, 'cancel');
  await phone.reminders.cancelAll();
  await phone.runtime.refresh();
  expect(cancel).not.toHaveBeenCalled();
  expect(phone.reminders.pending()).toEqual(before);
});

test('one refused reminder does not stop the others, and is reported', async () => {
  const phone = await startPhone();
  await phone.add();
  await phone.reminders.cancelAll();
  jest.spyOn(phone.reminders, 'schedule').mockRejectedValueOnce(new Error('refused'));
  await phone.runtime.refresh();
  expect(phone.pendingTimes()).toHaveLength(59);
  expect(phone.runtime.reminders.status.get().failed).toBe(true);
});

test('with permission denied logging works, and reminders return with the permission', async () => {
  const phone = await startPhone();
  phone.reminders.state = 'denied';
  await phone.add();
  await phone.log('2027-01-04');
  expect(await phone.adherence()).toBe(100);
  expect(phone.runtime.reminders.status.get()).toEqual({ permission: 'denied', reach: null, failed: false });
  phone.reminders.state = 'granted';
  await phone.runtime.refresh();
  expect(phone.pendingTimes()[0]).toBe('2027-01-05 08:00');
});
