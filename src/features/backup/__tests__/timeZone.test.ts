import { backupPhone } from './backupPhone';

/** Exports a session planned for 07:00 in Ho Chi Minh City, and imports it in Paris with the given `timeZone`. */
async function importSessionStart(timeZone) {
  const source = await backupPhone();
  await source.saveSession('planned', '2027-01-06 07:00');
  const backup = JSON.parse(await source.exported());
  backup.sessions[0].timeZone = timeZone;

  const target = await backupPhone({ zone: 'Europe/Paris' });
  await target.imports(backup);
  const { sessions } = await target.records();
  return target.local(sessions[0].scheduledStart);
}

test('a planned session imported in another time zone keeps its local time', async () => {
  expect(await importSessionStart('Asia/Ho_Chi_Minh')).toBe('2027-01-06 07:00');
});

test.each([undefined, 'Invalid/Zone'])('a session with timeZone %s keeps its instant', async (timeZone) => {
  expect(await importSessionStart(timeZone)).toBe('2027-01-06 01:00');
});
