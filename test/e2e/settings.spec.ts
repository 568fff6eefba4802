import { readFileSync, truncateSync } from 'node:fs';
import { expect, test } from './app';
import { chooseFile, exportTo, openSettings } from './backupSteps';

function recordsIn(path) {
  const { medications, doseEvents, sessions } = JSON.parse(readFileSync(path, 'utf8'));
  return [medications, doseEvents, sessions].map((list) => list.sort((a, b) => a.id.localeCompare(b.id)));
}

test('check 11: export, erase and import with Replace bring back the records and the reminders', async ({
  app,
  page,
}, info) => {
  await app.open('hemo');
  const reminders = await app.reminders();
  expect(new Set(reminders.map(({ targetType }) => targetType))).toEqual(new Set(['dose', 'session']));
  await openSettings(page);
  await expect(app.text('No backup exported yet')).toBeVisible();
  const file = await exportTo(page, info.outputPath('before'));
  expect(file).toMatch(/tidekeep-backup-2027-01-07\.json$/);
  await expect(app.text(/Last export: Today/)).toBeVisible();

  await app.tap('Erase all data');
  await expect(app.button('Erase everything')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.tap('Erase everything');
  await expect(app.text('Welcome to Tidekeep')).toBeVisible();
  expect(await app.reminders()).toEqual([]);

  await chooseFile(page, 'Restore from backup', file);
  await app.tap(/^Replace.+no records to lose/);
  await expect(app.text('Medical disclaimer')).toBeVisible();
  await expect(app.button('Continue')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.tap('Continue');
  await expect(page.getByRole('radio', { name: 'Kidney' })).toBeChecked();
  await app.tap('Continue');
  await app.tap('Allow reminders');

  await openSettings(page);
  expect(await app.reminders()).toEqual(reminders);
  expect(recordsIn(await exportTo(page, info.outputPath('after')))).toEqual(recordsIn(file));
});

test('Replace says what it would remove, and Merge keeps it', async ({ app, page }, info) => {
  await app.open('hrt');
  await openSettings(page);
  const file = await exportTo(page, info.outputPath('hrt'));
  await app.open('regular', {}, '2027-01-09 12:00');
  await openSettings(page);

  await chooseFile(page, 'Import backup', file);
  await expect(page.getByRole('row', { name: /^Medications/ }).getByRole('cell')).toHaveText(['4', '5']);
  await app.tap(/^Replace/);
  await expect(page.getByRole('alert')).toHaveText(
    /\d+ records on this phone were added or changed after this export/,
  );
  expect(await app.accessFaults()).toEqual([]);
  await app.sheet().getByRole('button', { name: 'Back' }).click();
  await app.tap(/^Merge/);
  await expect(app.sheet()).toBeHidden();
  expect(recordsIn(await exportTo(page, info.outputPath('merged')))[0]).toHaveLength(9);

  await chooseFile(page, 'Import backup', file);
  await app.tap(/^Replace/);
  await expect(app.button('Remove and replace')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.tap('Remove and replace');
  await expect(app.sheet()).toBeHidden();
  await expect(app.button('Mode, HRT')).toBeVisible();
  expect(recordsIn(await exportTo(page, info.outputPath('replaced')))[0]).toHaveLength(4);
});

test('a cut-off or oversized file is refused with its cause, and nothing changes', async ({
  app,
  page,
}, info) => {
  await app.open('regular');
  await openSettings(page);
  const file = await exportTo(page, info.outputPath('before'));
  const records = recordsIn(file);

  truncateSync(file, 5000);
  await chooseFile(page, 'Import backup', file);
  await expect(page.getByRole('alert')).toHaveText(/cut off/);
  truncateSync(file, 100_000_001);
  await chooseFile(page, 'Choose another file', file);
  await expect(page.getByRole('alert')).toHaveText(/larger than 100 MB/);
  await app.tap('Close');
  expect(recordsIn(await exportTo(page, info.outputPath('after')))).toEqual(records);
});

test('choices in Settings survive a restart', async ({ app, page }) => {
  await app.open();
  await openSettings(page);
  await app.choose('Dark');
  await app.choose('30 min');
  await page.getByRole('switch', { name: 'Remind by default' }).click();
  await app.tap('Mode, Regular');
  await app.choose('Kidney');
  await app.tap('Done');
  await expect(app.button('Mode, Kidney')).toBeVisible();

  await page.reload();
  await expect(app.button('Mode, Kidney')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Dark', '30 min']);
  await expect(page.getByRole('switch', { name: 'Remind by default' })).not.toBeChecked();
  expect(await app.accessFaults()).toEqual([]);
});

test('Settings shows how far reminders reach, sends a test, and answers Rate and Privacy', async ({
  app,
  page,
}) => {
  await app.open('regular');
  await openSettings(page);
  const last = new Date((await app.reminders()).at(-1).fireAt);
  const date = last.toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'Asia/Ho_Chi_Minh' });
  await expect(app.text(`Reminders are set through ${date}`)).toBeVisible();

  await app.tap('Rate the app');
  await expect(app.text(/search for Tidekeep in your app store/).first()).toBeVisible();
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Privacy');
  await expect(app.text('What is on this phone')).toBeVisible();
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Back');

  await app.tap('Send a test reminder');
  await expect(app.text('This is a test.')).toBeVisible();
});
