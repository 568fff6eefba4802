import { startPhone } from '../../../../test/phone';
import { sendTestReminder } from '../testReminder';

test('a test reminder at the instant of a real one neither replaces it nor is cancelled with it', async () => {
  const phone = await startPhone();
  await phone.add({ endDate: '2027-01-04' });
  const [real] = phone.reminders.pending();
  phone.clock.instant = real.fireAt - 5000;

  expect(await sendTestReminder(phone.runtime)).toBe(true);
  expect(phone.reminders.pending()).toEqual([real, expect.objectContaining({ fireAt: real.fireAt })]);

  await phone.log('2027-01-04');
  expect(phone.reminders.pending().map(({ body }) => body)).toEqual([
    'This is a test. Reminders can reach you.',
  ]);
});

test('it says when notifications are not allowed', async () => {
  const phone = await startPhone();
  phone.reminders.state = 'denied';
  expect(await sendTestReminder(phone.runtime)).toBe(false);
});
