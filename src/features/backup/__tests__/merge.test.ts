import { backupPhone, usedPhone } from './backupPhone';

/** Two phones that hold the same medication, "m". */
async function twoPhones(fields = {}) {
  const phones = [await backupPhone(), await backupPhone()];
  await phones[0].add(fields, 'm');
  await phones[1].imports(await phones[0].exported());
  return phones;
}

async function mergeBothWays(phones, at) {
  for (const phone of phones) await phone.openAt(at);
  const files = [await phones[1].exported(), await phones[0].exported()];
  for (const [index, phone] of phones.entries()) await phone.imports(files[index], 'merge');
  return phones;
}

test('an automatic "missed" never beats a real "taken"', async () => {
  const [used, idle] = await twoPhones();
  await used.log('2027-01-04');
  for (const phone of await mergeBothWays([used, idle], '2027-01-05 07:00'))
    expect(await phone.day('2027-01-04')).toEqual(['08:00 taken']);
});

test('a tie keeps what is on the phone', async () => {
  const [first, second] = await twoPhones();
  await first.log('2027-01-04', 'taken');
  await second.log('2027-01-04', 'skipped');
  await second.edit('m', { name: 'Other' });
  await mergeBothWays([first, second], '2027-01-04 09:00');
  expect([await first.day('2027-01-04'), (await first.medication('m')).name]).toEqual([
    ['08:00 taken'],
    'Estradiol',
  ]);
  expect([await second.day('2027-01-04'), (await second.medication('m')).name]).toEqual([
    ['08:00 skipped'],
    'Other',
  ]);
});

test('a dose taken on an old phone lowers the stock and does not undo a newer edit', async () => {
  const [fresh, old] = await twoPhones({ stock: 30 });
  await fresh.openAt('2027-01-04 07:30');
  await fresh.edit('m', { strength: 4 });
  await old.openAt('2027-01-04 08:00');
  await old.log('2027-01-04');
  for (const phone of await mergeBothWays([fresh, old], '2027-01-04 09:00'))
    expect(await phone.medication('m')).toMatchObject({ strength: 4, stock: 29 });
});

test('a time changed on one phone leaves one dose a day, whichever phone logged it', async () => {
  const [edited, old] = await twoPhones();
  await edited.openAt('2027-01-04 07:30');
  await edited.edit('m', { times: ['09:00'] });
  await edited.log('2027-01-04');
  await old.openAt('2027-01-05 08:00');
  await old.log('2027-01-05');
  for (const phone of await mergeBothWays([edited, old], '2027-01-07 07:00'))
    expect((await phone.day('2027-01')).slice(0, 5)).toEqual([
      '09:00 taken',
      '08:00 taken',
      '09:00 missed',
      '09:00 pending',
      '09:00 pending',
    ]);
});

test.each([
  ['made weekly', (phone) => phone.edit('m', { scheduleType: 'weekly', weekdays: [1] })],
  ['deleted', (phone) => phone.remove('m')],
])('a phone left in a drawer adds no missed doses to a medication since %s', async (_, change) => {
  const [used, idle] = await twoPhones();
  await used.openAt('2027-01-04 08:30');
  await used.log('2027-01-04');
  await change(used);
  for (const phone of await mergeBothWays([used, idle], '2027-01-09 07:00'))
    expect(await phone.adherence()).toBe(100);
});

test('an old backup brings back neither a deleted session nor a deleted medication', async () => {
  const phone = await usedPhone();
  const old = await phone.exported();
  await phone.openAt('2027-01-04 09:00');
  await phone.deleteSession('next');
  await phone.remove('estradiol');
  const before = await phone.records();
  await phone.imports(old, 'merge');
  expect(await phone.records()).toEqual(before);
  expect(phone.pendingTimes()).toEqual([]);
});

test.each(['replace', 'merge'])(
  'after %s on a new phone, the days since the export are not missed',
  async (way) => {
    const [old] = await twoPhones();
    await old.log('2027-01-04');
    for (const [day, next] of [
      ['2027-01-10', '2027-01-11'],
      ['2027-03-01', '2027-03-02'],
    ]) {
      const phone = await backupPhone({ at: `${day} 15:00` });
      await phone.imports(await old.exported(), way);
      expect((await phone.doses()).filter(({ status }) => status === 'missed')).toEqual([]);
      expect(await phone.day(day)).toEqual(['08:00 pending']);
      expect(phone.pendingTimes()[0]).toBe(`${next} 08:00`);
    }
  },
);

test('days that this phone saw missed stay missed after a merge', async () => {
  const [phone] = await twoPhones();
  const old = await phone.exported();
  await phone.openAt('2027-01-06 07:00');
  await phone.imports(old, 'merge');
  expect((await phone.day('2027-01')).slice(0, 3)).toEqual(['08:00 missed', '08:00 missed', '08:00 pending']);
});

test('Replace takes the settings from the file, and Merge keeps those of the phone', async () => {
  const [source, phone] = await twoPhones();
  const settings = {
    mode: 'kidney',
    language: 'vi',
    appearance: 'dark',
    remindByDefault: false,
    sessionLeadMin: 15,
    showNames: true,
  };
  await source.runtime.changeSettings(settings);
  await phone.imports(await source.exported(), 'merge');
  expect(phone.runtime.settings.get()).toMatchObject({ mode: 'regular', showNames: false });
  await phone.imports(await source.exported(), 'replace');
  expect(phone.runtime.settings.get()).toMatchObject(settings);
});
