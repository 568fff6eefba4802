import { backupPhone, usedPhone } from './backupPhone';

async function otherBackup() {
  const phone = await backupPhone();
  await phone.imports(await (await usedPhone()).exported());
  await phone.openAt('2027-01-04 09:00');
  await phone.add({ name: 'Ramipril' });
  await phone.edit('estradiol', { times: ['10:00'] });
  await phone.deleteSession('next');
  await phone.saveSession('new', '2027-01-09 07:00');
  await phone.runtime.changeSettings({ mode: 'kidney', showNames: true });
  return phone.exported();
}

test.each([
  ['Replace', (phone, file) => phone.imports(file, 'replace')],
  ['Merge', (phone, file) => phone.imports(file, 'merge')],
  ['an edit', (phone) => phone.edit('estradiol', { times: ['09:00', '21:00'] })],
  ['a dose log', (phone) => phone.log('2027-01-05 08:00')],
])('a failure at any statement of %s leaves everything as it was', async (_, action) => {
  const [phone, file] = [await usedPhone(), await otherBackup()];
  const before = await phone.everything();

  /** Fails one statement of the next transaction, its commit included. False when it has no such statement. */
  async function failsAt(statement) {
    let count = -Infinity;
    phone.connection.beforeQuery = (sql) => {
      count = sql.startsWith('begin') ? 0 : count + 1;
      if (count === statement || sql === 'commit') phone.connection.beforeQuery = () => {};
      if (count === statement) throw new Error('The disk is full');
    };
    return action(phone, file).then(
      () => false,
      () => true,
    );
  }

  let statement = 0;
  while (await failsAt(statement++)) expect(await phone.everything()).toBe(before);
  expect(statement).toBeGreaterThan(6);
  expect(await phone.everything()).not.toBe(before);
});

test('Replace changes no record when the settings cannot be saved', async () => {
  const phone = await usedPhone();
  const before = await phone.everything();
  phone.runtime.services.storage.writeSettings = () => Promise.reject(new Error('The disk is full'));
  await expect(phone.imports(await otherBackup())).rejects.toThrow('full');
  expect(await phone.everything()).toBe(before);
});

test('an export that fails is not shown as the last export', async () => {
  const phone = await usedPhone();
  phone.runtime.services.files.share = () => Promise.reject(new Error('The disk is full'));
  await expect(phone.exported()).rejects.toThrow('full');
  expect(phone.runtime.settings.get().lastExportAt).toBeNull();
});
