import { DAILY, repeat } from '../../../core/dialysis/__tests__/drafts';
import { startPatient } from './patient';

const EXCHANGES = { type: 'peritoneal', date: '2027-01-05', ...repeat(DAILY, '2027-01-06', ['22:00']) };

test('planned sessions keep their local time after a time zone change', async () => {
  const patient = await startPatient();
  await patient.add(EXCHANGES);
  await patient.flyTo('Europe/Paris');
  expect(await patient.starts()).toEqual(['01-05 07:30', '01-05 22:00', '01-06 07:30', '01-06 22:00']);
});

test('a session reminder precedes the local start time after an eastward time zone change', async () => {
  const patient = await startPatient({ zone: 'Europe/Paris' });
  await patient.add({ date: '2027-01-06' });
  await patient.flyTo('Asia/Ho_Chi_Minh');
  expect(patient.pendingTimes()).toEqual(['2027-01-06 06:30']);
});

test('returning to the original time zone restores every session field', async () => {
  const patient = await startPatient();
  await patient.add(EXCHANGES);
  const expectedSessions = await patient.all();
  await patient.flyTo('America/New_York');
  await patient.flyTo('Asia/Ho_Chi_Minh');
  expect(await patient.all()).toEqual(expectedSessions);
});

test.each([
  ['a completed session', { chosenStatus: 'completed' }],
  ['a planned session with readings', { weightPreKg: 72 }],
])('%s keeps its instant after a time zone change', async (_description, fields) => {
  const patient = await startPatient({ at: '2027-01-04 08:00' });
  await patient.add(fields);
  const [{ scheduledStart }] = await patient.all();
  await patient.flyTo('Europe/Paris');
  expect(await patient.all()).toMatchObject([{ scheduledStart }]);
});

test('a cancelled session that is rescheduled in the new time zone keeps the entered time', async () => {
  const patient = await startPatient();
  await patient.add({ date: '2027-01-06', chosenStatus: 'cancelled' });
  await patient.flyTo('Europe/Paris');
  await patient.edit('2027-01-06', { time: '10:00' });
  await patient.runtime.refresh();
  expect(await patient.starts()).toEqual(['01-06 10:00']);
});
