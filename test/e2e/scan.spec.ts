import { expect, test } from './app';
import {
  chooseFromGallery,
  paragraphs,
  photograph,
  PRESCRIPTIONS,
  SCHEDULE_TABLE,
  SNAPSHOT,
} from './scanPages';

async function openPrescriptionScan(app, typed = {}) {
  await app.open();
  await app.tab('Medications');
  await app.button('Add medication').first().click();
  await app.fill(typed);
  await app.tap('Scan prescription');
}

async function openScheduleScan(app) {
  await app.open('empty', { mode: 'kidney' });
  await app.tab('Dialysis');
  await app.button('Scan schedule').first().click();
}

async function scan(page, html, style = '', scale = 2) {
  await chooseFromGallery(page, await photograph(page, html, style, scale));
  const outcome = page.getByRole('button', { name: 'Enlarge the photo' }).or(page.getByRole('alert'));
  await expect(outcome).toBeVisible({ timeout: 60_000 });
}

async function expectTicks(page, expected) {
  const ticks = () =>
    page
      .getByRole('checkbox')
      .evaluateAll((boxes) =>
        boxes.map((box) => [box.ariaLabel.replace(/\s/g, ' '), box.ariaChecked === 'true']),
      );
  await expect.poll(ticks).toEqual(Object.entries(expected));
}

test('check 10: offline, a Spanish prescription is detected and fills the draft', async ({ app, page }) => {
  await app.open();
  await app.goOffline();
  await app.tap('Add medication');
  await app.tap('Scan prescription');
  await scan(page, paragraphs(PRESCRIPTIONS.Spanish));
  await expect(app.text('Detected language: Spanish')).toBeVisible();
  expect(await app.reminders()).toEqual([]);

  await app.tap('Review draft, Metformina');
  await expect(app.text('Tomar 1 comprimido dos veces al día')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Metformina');
  await expect(app.field('Strength')).toHaveValue('500');
  await expect(app.field('Dose amount')).toHaveValue('1');
  await expect(page.getByRole('radio', { name: 'Every day' })).toBeChecked();
  await expect(app.field('Time 2')).toHaveValue(/8:00\sPM/);
  await app.tap('Save');

  await app.tap('Review draft, Amlodipino');
  await app.tap('Save');
  await app.tap('Done');
  await expect(app.button(/^Take, Metformina/)).toHaveCount(2);
  await expect(app.button(/^Take, Amlodipino/)).toHaveCount(1);
});

test('a prescription in each of the 12 languages is detected and read', async ({ app, page }) => {
  test.slow();
  await openPrescriptionScan(app);
  for (const [language, lines] of Object.entries(PRESCRIPTIONS)) {
    await test.step(language, async () => {
      await scan(page, paragraphs(lines));
      await expect(app.text(`Detected language: ${language}`)).toBeVisible();
      await expect(app.text(/^\d+ mg$/)).toHaveText(['500 mg', '5 mg']);
      await expect(app.text(/^Every /)).toHaveText([
        /^Every day at 8:00\sAM, \d:00\sPM$/,
        /^Every day at 8:00\sAM$/,
      ]);
      await app.tap('Scan another photo');
    });
  }
});

test('a number from an Arabic line is offered, and fills its field only when accepted', async ({
  app,
  page,
}) => {
  await openPrescriptionScan(app);
  await scan(page, paragraphs(PRESCRIPTIONS.Arabic));
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Review draft, Metformin');
  const daily = page.getByRole('radio', { name: 'Every day' });
  await expect(app.field('Strength')).toHaveValue('500');
  await expect(app.field('Dose amount')).toHaveValue('');
  await expect(daily).not.toBeChecked();
  expect(await app.accessFaults()).toEqual([]);

  await app.fill({ Notes: 'With food' });
  await app.tap('Use this value, 1 tablet');
  await app.tap(/^Use this value, Every day/);
  await expect(app.field('Dose amount')).toHaveValue('1');
  await expect(daily).toBeChecked();
  await expect(app.field('Time 2')).toHaveValue(/8:00\sPM/);
  await expect(app.field('Notes')).toHaveValue('With food');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');

  await app.tap('Done');
  await expect(app.sheet()).toContainText('1 draft has not been saved.');
  await app.tap('Discard');
  await expect(app.button(/^Metformin 500 mg/)).toBeVisible();
  await expect(app.text(/Amlodipine/)).toHaveCount(0);
});

test('after a cancelled reading, what is not printed stays blank and earlier typing is kept', async ({
  app,
  page,
}) => {
  await openPrescriptionScan(app, { Name: 'Typed first' });
  await chooseFromGallery(page, await photograph(page, paragraphs(PRESCRIPTIONS.Chinese)));
  await app.tap('Cancel');
  await scan(page, paragraphs(['Prescription', 'Ibuprofen 400 mg', 'As needed for pain']));
  await app.tap('Review draft, Ibuprofen');
  await expect(app.field('Strength')).toHaveValue('400');
  await expect(app.field('Dose amount')).toHaveValue('');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.tap('Back');
  await expect(app.button('Review draft, Ibuprofen')).toBeVisible();
  await app.tap('Back');
  await expect(app.field('Name')).toHaveValue('Typed first');
});

test('each way of failing says what to do, and leaves the gallery', async ({ app, page }) => {
  await openPrescriptionScan(app);
  const alert = page.getByRole('alert');
  await app.tap('Take photo');
  await expect(alert).toContainText('The camera is not allowed.');
  expect(await app.accessFaults()).toEqual([]);

  await chooseFromGallery(page, { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('text') });
  await expect(alert).toContainText('That file is not an image.');
  await chooseFromGallery(page, await photograph(page, '', SNAPSHOT, 1));
  await expect(alert).toHaveText("Couldn't read text—try better light.");
  await chooseFromGallery(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(alert).toContainText('That file is not an image.');

  await app.tap('Back');
  await expect(app.field('Name')).toBeVisible();
});

test('a large, tilted, shadowed photo of a table creates only the ticked sessions', async ({ app, page }) => {
  await openScheduleScan(app);
  await scan(page, SCHEDULE_TABLE, SNAPSHOT, 3);
  await expectTicks(page, {
    'Mon, Jan 4, 7:30 AM': false,
    'Fri, Jan 8, 7:30 AM': true,
    'Mon, Jan 11, 1:00 PM': true,
    'Wed, Jan 13, 7:30 AM': true,
    'Fri, Jan 15, 6:15 PM': true,
  });
  await expect(app.text('Hemodialysis · 3 h 30 min')).toBeVisible();
  await page.getByRole('checkbox', { name: /Jan 13/ }).click();
  await app.tap('Add 3 sessions');
  await expect(app.text('3 sessions added')).toBeVisible();
  expect((await app.reminders()).map(({ fireAt }) => fireAt)).toEqual(
    ['08T06:30', '11T12:00', '15T17:15'].map((time) => Date.parse(`2027-01-${time}+07:00`)),
  );

  await app.button('Scan schedule').first().click();
  await scan(page, SCHEDULE_TABLE);
  await expect(app.text('Already in your sessions')).toHaveCount(3);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Jan 13/);
});

test('a weekday pattern asks for its dates and time', async ({ app, page }) => {
  await openScheduleScan(app);
  await scan(page, paragraphs(['LỊCH CHẠY THẬN NHÂN TẠO', 'Lọc máu vào thứ 2-4-6 hằng tuần']));
  await expect(app.text('Days found: Monday, Wednesday, Friday')).toBeVisible();
  await app.tap('Continue');
  await expect(app.text(/^This is needed\.$/)).toHaveCount(2);

  await app.fill({ 'End date': '01/12/2027', Time: '6:30' });
  await expectTicks(page, { 'Fri, Jan 8, 6:30 AM': true, 'Mon, Jan 11, 6:30 AM': true });
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Add 2 sessions');
  await expect(app.text('2 sessions added')).toBeVisible();
});

test('day and month can be swapped when nothing printed settles them', async ({ app, page }) => {
  await openScheduleScan(app);
  await scan(page, paragraphs(['Dialysis appointment', '03/02/2027 at 08:00']));
  await expectTicks(page, { 'Tue, Mar 2, 8:00 AM': true });
  await page.getByRole('switch', { name: 'Swap day and month' }).click();
  await expectTicks(page, { 'Wed, Feb 3, 8:00 AM': true });
});
