import { defaultSettings } from '../../../core/settings';
import { chatMessages } from '../../../db/schema';
import { eraseEverything } from '../actions';
import { usedPhone } from './backupPhone';

const NOT_EXPORTED = ['chatMessages', 'reminders'];
const emptyTables = (phone) =>
  Object.keys(phone.tables()).filter((name) => phone.tables()[name].length === 0);

/** A new table fails here until it is given a row. */
async function phoneWithEveryTable() {
  const phone = await usedPhone();
  await phone.write((db) =>
    db
      .insert(chatMessages)
      .values({ id: 'c', role: 'user', text: 'Estradiol?', chips: [], urgent: false, createdAt: 0 }),
  );
  expect(emptyTables(phone)).toEqual([]);
  return phone;
}

test('an export has every row and column of every table, apart from chat and reminders', async () => {
  const phone = await phoneWithEveryTable();
  const { doseEvents, ...file } = JSON.parse(await phone.exported());
  const lists = { ...file, doses: doseEvents };
  for (const [name, rows] of Object.entries(phone.tables())) {
    const columns = rows.map(({ openFrom, ...row }) => Object.keys(row).sort());
    expect(lists[name]?.map((row) => Object.keys(row).sort())).toEqual(
      NOT_EXPORTED.includes(name) ? undefined : columns,
    );
  }
});

test('erase leaves no row, setting, notification, cached file or cached query', async () => {
  const phone = await phoneWithEveryTable();
  const { runtime, reminders, connection } = phone;
  await runtime.changeSettings({ mode: 'hrt', language: 'vi', onboarded: true, showNames: true });
  await phone.exported();
  await phone.openAt('2027-01-05 08:01');
  runtime.queries.setQueryData(['records', 'courses'], ['Estradiol']);
  expect([reminders.delivered().length, reminders.pending().length]).toEqual([1, 2]);

  await eraseEverything(runtime);
  await runtime.reminders.settled();

  expect(emptyTables(phone)).toEqual(Object.keys(phone.tables()));
  expect(connection.sqlite.serialize().toString('latin1')).not.toMatch(/estradiol/i);
  expect(JSON.parse(await runtime.services.storage.readSettings())).toEqual(defaultSettings('en'));
  expect([...reminders.delivered(), ...reminders.pending(), ...phone.cache]).toEqual([]);
  expect(runtime.queries.getQueryCache().getAll()).toEqual([]);
});
