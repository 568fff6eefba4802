import fc from 'fast-check';
import { BackupRefused } from '../../../core/backup/refusal';
import { openBackup } from '../actions';
import { backupPhone, usedPhone } from './backupPhone';
import { plainFile } from './plainFile';

const text = JSON.stringify(plainFile());
const withDose = (fields) => {
  const file = plainFile();
  Object.assign(file.doseEvents[2], fields);
  return file;
};
const crowded = Array.from({ length: 1001 }, (_, id) => ({ ...plainFile().medications[0], id: `m${id}` }));

test.each([
  ['an empty file', ' \n', /empty/],
  ['a file cut inside a value', text.slice(0, 400), /cut off/],
  ['a file cut after a record', text.slice(0, text.indexOf('}]') + 1), /cut off/],
  ['a file with a broken middle', text.replace('"unit":', '"unit"'), /damaged/],
  ['a PDF', '%PDF-1.7', /not a Tidekeep backup/],
  ['the JSON of another app', { version: 7, medications: [] }, /not a Tidekeep backup/],
  ['deeply nested JSON', '['.repeat(200_000), /not a Tidekeep backup/],
  ['a newer version', { ...plainFile(), version: 2 }, /format version 2, and this app reads version 1/],
  ['too many schedules', { ...plainFile(), medications: crowded }, /limit is 1,000/],
])('%s is refused with its cause', async (_, content, cause) => {
  expect((await (await backupPhone()).refusal(content)).cause).toMatch(cause);
});

test.each([
  [
    plainFile({ medication: { scheduleType: 'everyNDays', intervalDays: 0 } }),
    'Medication 1 · Estradiol\nDays from one dose to the next (intervalDays): 0',
    /from 1 to 365/,
  ],
  [plainFile({ medication: { times: [] } }), 'Medication 1 · Estradiol\nTime (times): []', /missing/],
  [
    plainFile({ medication: { startDate: '0001-01-01' } }),
    'Medication 1 · Estradiol\nStart date (startDate): "0001-01-01"',
    /1950 to 2099/,
  ],
  [withDose({ status: 'eaten' }), 'Dose 3 · Jan 4, 2027\nStatus (status): "eaten"', /not a value/],
  [withDose({ amount: undefined }), 'Dose 3 · Jan 4, 2027\nDose amount (amount)', /missing/],
  [withDose({ id: 'd0' }), 'Dose 3 · Jan 4, 2027\nid: "d0"', /same id/],
  [
    withDose({ medicationId: 'm2' }),
    'Dose 3 · Jan 4, 2027\nMedication (medicationId): "m2"',
    /not in the file/,
  ],
  [
    withDose({ takenAt: '2027-01-04T08:00:00' }),
    'Dose 3 · Jan 4, 2027\nTime taken (takenAt): "2027-01-04T08:00:00"',
    /time zone/,
  ],
  [
    withDose({ takenAt: '2027-02-30T08:00:00Z' }),
    'Dose 3 · Jan 4, 2027\nTime taken (takenAt): "2027-02-30T08:00:00Z"',
    /date and time/,
  ],
  [
    plainFile({ sessions: [{ bpPreSys: 300, bpPreDia: 100 }] }),
    'Session 1 · Jan 2, 2027\nBlood pressure (bpPreSys): 300',
    /from 60 to 260/,
  ],
  [{ ...plainFile(), version: '1' }, 'version: "1"', /not a value/],
  [{ ...plainFile(), sessions: undefined }, 'sessions', /missing/],
  [
    { ...plainFile(), exportedAt: '9999-01-01T00:00:00Z' },
    'exportedAt: "9999-01-01T00:00:00Z"',
    /1950 to 2099/,
  ],
])('bad value %# is refused by record, field and cause', async (file, where, cause) => {
  expect(await (await backupPhone()).refusal(file)).toEqual({ where, cause: expect.stringMatching(cause) });
});

test('a file over 100 MB is refused unread, and the copy of it is removed', async () => {
  const file = { name: 'video.mp4', bytes: 100_000_001, text: jest.fn(), discard: jest.fn() };
  await expect(openBackup((await backupPhone()).runtime, file, () => {})).rejects.toMatchObject({
    refusal: { cause: 'tooLarge' },
  });
  expect(file.text).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

const eachObject = (change) => (saved) =>
  JSON.stringify(
    JSON.parse(saved, (_, value) =>
      value && typeof value === 'object' && !Array.isArray(value) ? change(value) : value,
    ),
  );

test.each([
  ['a byte-order mark', (saved) => `\uFEFF${saved}`],
  ['CRLF', (saved) => saved.replaceAll('\n', '\r\n')],
  ['another spelling of instants', (saved) => saved.replace(/T([\d:.]+)Z/g, ' $1+0000')],
  ['other spacing', (saved) => JSON.stringify(JSON.parse(saved), null, '\t')],
  ['another key order', eachObject((fields) => Object.fromEntries(Object.entries(fields).reverse()))],
  ['unknown fields', eachObject((fields) => ({ ...fields, colour: ['blue'] }))],
])('a backup saved again with %s imports the same', async (_, resave) => {
  const phone = await usedPhone();
  const before = await phone.records();
  await phone.imports(resave(await phone.exported()));
  expect(await phone.records()).toEqual(before);
});

const ODD_VALUES = [
  'null',
  '0',
  '-1',
  '0.5',
  '1e999',
  'true',
  '""',
  '"x"',
  '[]',
  '{}',
  '[null]',
  '"taken"',
  '"pending"',
  '"everyNHours"',
  '"1950-01-01"',
  '"2099-12-31T23:59:59Z"',
  '"1950-01-01T00:00:00Z"',
];
const spliced = (saved, from, length, insert = '') =>
  saved.slice(0, from) + insert + saved.slice(from + length);
const overwrite = (pattern, valueFor) => (saved, where, what) => {
  const found = [...saved.matchAll(pattern)];
  const match = found[where % found.length];
  return spliced(saved, match.index, match[0].length, valueFor(what, match[0]));
};
const CORRUPTIONS = [
  (saved, where) => saved.slice(0, where % saved.length),
  (saved, where, what) => spliced(saved, where % saved.length, 1, String.fromCharCode(what % 256)),
  (saved, where, what) => spliced(saved, where % saved.length, what % 300),
  overwrite(/\d/g, (what) => String(what % 10)),
  overwrite(/(?<=":)("[^"]*"|[\w.]+)/g, (what) => ODD_VALUES[what % ODD_VALUES.length]),
  overwrite(/"\w+":("[^"]*"|[\w.]+),/g, () => ''),
  overwrite(/^{.*},\n/gm, (what, line) => (what % 2 ? line + line : '')),
];

test('a thousand corruptions each import validly or are refused with no change', async () => {
  const phone = await usedPhone();
  const saved = await phone.exported();
  const anyNumber = fc.noBias(fc.nat());
  const cases = fc.sample(
    fc.tuple(fc.constantFrom(...CORRUPTIONS), anyNumber, anyNumber, fc.constantFrom('replace', 'merge')),
    1000,
  );
  let imported = 0;

  for (const [corrupt, where, what, way] of cases) {
    const before = await phone.everything();
    const damaged = corrupt(saved, where, what);
    const error = await phone.imports(damaged, way).catch((thrown) => thrown);
    if (error) {
      expect(error).toBeInstanceOf(BackupRefused);
      expect((await phone.refusal(damaged)).cause).toMatch(/^[A-Z][^{]+\.$/);
      expect(await phone.everything()).toBe(before);
    } else {
      imported++;
      expect(await phone.refusal(await phone.exported())).toBeNull();
      expect(phone.runtime.reminders.status.get().failed).toBe(false);
      await phone.imports(saved);
    }
  }
  expect(imported).toBeGreaterThan(100);
  expect(imported).toBeLessThan(500);
});
