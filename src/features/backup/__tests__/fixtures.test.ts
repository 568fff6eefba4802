import { readFileSync, writeFileSync } from 'node:fs';
import { testConnection } from '../../../../test/database';
import { backupPhone, usedPhone } from './backupPhone';

const AT = '2027-01-04 08:05';
const pathsOf = (version) => ({
  backup: `test/fixtures/backup-${version}.json`,
  database: `test/fixtures/database-${version}.sqlite`,
});

async function writeFixtures({ backup, database }) {
  const phone = await usedPhone();
  const evening = { times: ['21:00'] };
  await phone.add(
    { ...evening, name: 'Triptorelin', scheduleType: 'everyNDays', intervalDays: 84 },
    'triptorelin',
  );
  await phone.add(
    { ...evening, name: 'Thuốc bổ', scheduleType: 'weekly', weekdays: [3, 7], doseAmount: 1 / 3 },
    'tonic',
  );
  await phone.add(
    { ...evening, name: 'Progesterone', scheduleType: 'cycle', cycleOnDays: 2, cycleOffDays: 26 },
    'progesterone',
  );
  await phone.saveSession('exchange', '2027-01-03 07:00', {
    type: 'peritoneal',
    status: 'completed',
    fillMl: 2000,
    drainMl: 1850,
  });
  writeFileSync(backup, await phone.exported());
  writeFileSync(database, phone.connection.sqlite.serialize());
}

if (process.env.WRITE_FIXTURES) beforeAll(() => writeFixtures(pathsOf(process.env.WRITE_FIXTURES)));

async function expectVersion1Records(phone) {
  const { doseEvents, ...records } = await phone.records();
  expect(records).toMatchObject({
    medications: [
      { name: 'Cefalexin', intervalHours: 8, deletedAt: phone.clock.now() },
      { name: 'Estradiol', times: ['08:00'], stock: 29, endDate: '2027-01-06' },
      { name: 'Progesterone', cycleOnDays: 2, cycleOffDays: 26 },
      { name: 'Thuốc bổ', weekdays: [3, 7], doseAmount: 1 / 3 },
      { name: 'Triptorelin', intervalDays: 84 },
    ],
    sessions: [
      { status: 'completed', bpPreSys: 150, bpPreDia: 90, weightPreKg: 72.85 },
      { type: 'peritoneal', fillMl: 2000, drainMl: 1850 },
      { status: 'planned' },
    ],
    deletedSessions: [{ id: 'gone' }],
  });
  expect(doseEvents).toHaveLength(11);
  expect(await phone.day('2027-01-04')).toEqual([
    '07:30 taken',
    '08:00 taken',
    '21:00 pending',
    '21:00 pending',
  ]);
  expect(phone.pendingTimes().slice(0, 4)).toEqual([
    '2027-01-04 21:00',
    '2027-01-05 08:00',
    '2027-01-05 21:00',
    '2027-01-06 06:00',
  ]);
}

test('a version 1 backup imports', async () => {
  const phone = await backupPhone({ at: AT });
  await phone.imports(readFileSync(pathsOf('v1').backup, 'utf8'));
  await expectVersion1Records(phone);
});

test('a version 1 database opens, and ends with the columns of a new one', async () => {
  const phone = await backupPhone({
    at: AT,
    connection: testConnection(readFileSync(pathsOf('v1').database)),
  });
  await phone.runtime.refresh();
  await expectVersion1Records(phone);

  const columns = ({ connection }) =>
    connection.sqlite
      .prepare('select t.name, c.name from sqlite_master t, pragma_table_info(t.name) c order by 1, 2')
      .raw()
      .all();
  expect(columns(phone)).toEqual(columns(await backupPhone()));
});
