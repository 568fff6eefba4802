import { startPhone } from '../../../test/phone';

/** Three missed doses at 08:00, then a schedule edit to 09:00 on 2027-01-07. */
async function startWithEditedSchedule() {
  const phone = await startPhone();
  const medicationId = await phone.add();
  await phone.openAt('2027-01-07 07:00');
  await phone.edit(medicationId, { times: ['09:00'] });
  return phone;
}

test('doses generated during a clock rollback are not counted as missed', async () => {
  const phone = await startPhone();
  await phone.add({ startDate: '2026-01-07' });
  await phone.openAt('2026-06-01 07:00');
  await phone.openAt('2027-01-04 07:30');
  expect(await phone.doses('2026')).toEqual([]);
});

test.each(['2020-01-01 00:00', '2026-12-01 07:00'])(
  'a clock rollback to %s preserves the missed doses of an earlier schedule',
  async (rollbackTime) => {
    const phone = await startWithEditedSchedule();
    const expectedDoses = await phone.doses();
    await phone.openAt(rollbackTime);
    await phone.openAt('2027-01-07 07:00');
    expect(await phone.doses()).toEqual(expectedDoses);
  },
);

test('a schedule edited while the clock was ahead has one reminder a day after the clock is corrected', async () => {
  const phone = await startWithEditedSchedule();
  await phone.openAt('2027-01-04 07:00');
  expect(phone.pendingTimes().slice(0, 4)).toEqual([
    '2027-01-04 09:00',
    '2027-01-05 09:00',
    '2027-01-06 09:00',
    '2027-01-07 09:00',
  ]);
});

test('a medication added while the clock was ahead records missed doses after the clock is corrected', async () => {
  const phone = await startPhone({ at: '2027-03-01 07:00' });
  await phone.add({ startDate: '2027-01-04' });
  await phone.openAt('2027-01-04 07:00');
  await phone.openAt('2027-01-05 07:00');
  expect(await phone.day('2027-01-04')).toEqual(['08:00 missed']);
});
