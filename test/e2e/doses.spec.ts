import { addDays } from '../../src/core/time';
import { expect, test } from './app';

async function addMedication(app, name, type, fields = {}) {
  await app.tab('Medications');
  await app.tap('Add medication');
  await app.choose(type);
  await app.fill({ Name: name, ...fields });
  await app.tap('Save');
  await expect(app.button(new RegExp(`^${name}.*Next`))).toBeVisible();
}

test('check 1: a fresh install is in English, requires the disclaimer and has nothing due', async ({
  app,
  page,
}) => {
  await page.goto('/medications');
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await app.tap('Continue');
  await expect(app.button('Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await app.tap('Continue');
  await app.choose('HRT');
  await app.tap('Continue');
  await app.tap('Allow reminders');
  await expect(app.text('Nothing due today.')).toBeVisible();
  await page.reload();
  await expect(app.button('Add medication')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('check 2: a 21/7 cycle has doses on days 0–20, none on 21–27, and resumes on 28', async ({
  app,
  page,
}) => {
  await app.open();
  await addMedication(app, 'Progesterone', 'On and off cycle', { 'Days on': '21', 'Days off': '7' });
  await app.tab('History');
  for (let day = 0; day <= 28; day++) {
    const date = addDays('2027-01-07', day);
    if (date === '2027-02-01') await app.tap('Next month');
    const name = new Date(date).toLocaleDateString('en-US', {
      month: 'long',
      day: 'numeric',
      timeZone: 'UTC',
    });
    await expect(
      page.getByRole('radio', { name: `${name}, ${day > 20 && day < 28 ? 'No doses' : 'Coming'}` }),
    ).toBeVisible();
  }
  await app.tab('Today');
  await app.setClock('2027-01-15 07:00');
  await expect(app.text('Day 9 of 21')).toBeVisible();
  await app.setClock('2027-02-01 07:00');
  await expect(app.text('Break: 3 days left')).toBeVisible();
});

test('check 3: a weekly injection has one reminder at its next 09:00, which leads to its log', async ({
  app,
  page,
}) => {
  await app.open();
  await addMedication(app, 'Testosterone', 'Every few days', {
    'Days from one dose to the next': '7',
    Time: '9:00',
  });
  const times = (await app.reminders()).map(({ fireAt }) => fireAt);
  expect(times.slice(0, 2)).toEqual([
    Date.parse('2027-01-07T09:00+07:00'),
    Date.parse('2027-01-14T09:00+07:00'),
  ]);

  const banner = page.getByRole('region', { name: 'Notification' });
  await app.setClock('2027-01-07 09:00');
  await expect(banner).not.toContainText('Testosterone');
  await banner.getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(banner).toBeHidden();
  await app.setClock('2027-01-07 09:11');
  await banner.getByRole('button', { name: 'Tidekeep reminder' }).click();
  await expect(app.text('Your reminder')).toBeVisible();
  await app.tap(/^Take, Testosterone/);
  await expect(page.getByText('Testosterone: Taken')).toBeAttached();
  await page.goto('/');
  await expect(app.button(/^Adherence.*100%/)).toBeVisible();
});

test('check 4: three taken and one skipped is 75%, also after a reload', async ({ app, page }) => {
  await app.open();
  await addMedication(app, 'Cephalexin', 'Every few hours', {
    'Hours from one dose to the next': '6',
    'Time of the first dose': '5:00',
  });
  await app.tab('Today');
  for (const time of ['5:00.AM', '11:00.AM', '5:00.PM'])
    await app.tap(new RegExp(`^Take, Cephalexin, ${time}`));
  await app.tap(/^Skip, Cephalexin, 11:00.PM/);
  await expect(page.locator('[aria-live]').getByText('Cephalexin: Skipped')).toBeAttached();
  await expect(app.button(/^Adherence.*75%/)).toBeVisible();
  await page.reload();
  await expect(app.button(/^Adherence.*75%/)).toBeVisible();
});

test('a swipe takes or skips, a double tap logs once, and Undo returns the stock', async ({ app, page }) => {
  await app.open('regular');
  async function swipe(distance) {
    const { y } = await app.text('Ramipril 5 mg').boundingBox();
    await page.mouse.move(200, y);
    await page.mouse.down();
    await page.mouse.move(200 + distance, y, { steps: 8 });
    await page.mouse.up();
  }
  await app.button(/^Take, Ramipril/).dblclick({ delay: 100 });
  await expect(app.text('In stock: 5 capsules')).toBeVisible();
  await app.tap(/^Undo, Ramipril/);
  await expect(app.text('In stock: 6 capsules')).toBeVisible();
  await swipe(170);
  await expect(app.text('In stock: 5 capsules')).toBeVisible();
  await app.tap(/^Undo, Ramipril/);
  await expect(app.text('In stock: 6 capsules')).toBeVisible();
  await swipe(-170);
  await expect(app.text(/^Skipped$/)).toBeVisible();
});

test('a patch changed early is logged from its own day, and is then not reminded', async ({ app }) => {
  const sunday = Date.parse('2027-01-10T09:00+07:00');
  const times = async () => (await app.reminders()).map(({ fireAt }) => fireAt);
  await app.open('hrt', { mode: 'regular' });
  expect(await times()).toContain(sunday);
  await app.tab('History');
  await app.choose(/January 10/);
  await app.tap(/^Estradiol.*Due/);
  await app.tap('Save');
  await expect(app.button(/^Estradiol.*Taken/)).toBeVisible();
  expect(await times()).not.toContain(sunday);
});

test('Take is not remounted during startup, which would cancel a press in progress', async ({
  app,
  page,
}) => {
  await app.open('dosesMonth');
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      globalThis.firstTakeButton ??= document.querySelector('[aria-label^="Take, "]');
    });
    observer.observe(document, { subtree: true, childList: true });
  });
  await page.reload();
  await expect(app.button(/^Take, Atorvastatin/)).toBeVisible();
  expect(await page.evaluate(() => globalThis.firstTakeButton.isConnected)).toBe(true);
});

test('Today rolls over at midnight by itself', async ({ app, page }) => {
  await page.clock.install();
  await app.open('regular', {}, '2027-01-07 23:59');
  await page.clock.fastForward(61_000);
  await expect(app.text('Friday, January 8')).toBeVisible();
  await expect(app.button(/^Take, Levothyroxine/)).toBeVisible();
});

test('a denied permission shows a banner, and logging still works', async ({ app, page }) => {
  await app.open('regular');
  await page.evaluate(() => dev.setPermission('denied'));
  await expect(app.button('Open settings')).toBeVisible();
  await app.tap(/^Take all, 8/);
  await expect(app.button('Taken today, 3 of 5')).toBeVisible();
  expect(await app.reminders()).toEqual([]);
});

test('the editor puts errors beside their fields and loses nothing typed', async ({ app, page }) => {
  await app.open();
  await app.tap('Add medication');
  await app.fill({ Name: 'Vitamin D', Strength: '4.000', 'Dose amount': '1x' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Do you mean 4 or 4000?',
    'Enter a number, without letters or units.',
    'This is needed.',
  ]);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('4000');
  await app.choose('Days of the week');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await app.tap('Add a time');
  await app.fill({ 'Dose amount': '0,5', 'Time 2': '8am' });
  await expect(page.getByRole('alert')).toHaveText('This time is already in the list.');
  await app.tap('Remove time 2');
  await expect(app.text(/^Every Sunday at 8:00.AM$/)).toBeVisible();
  await app.tap('Save');
  await app.tab('Medications');
  await app.tap(/^Vitamin D 4,000 mg/);
  await expect(app.text('Each dose: 0.5 tablets')).toBeVisible();
});

test('a medication is refilled, edited and deleted, and its logs stay editable in History', async ({
  app,
}) => {
  await app.open('regular');
  await app.tab('Medications');
  await app.tap(/^Levothyroxine/);
  await app.tap('Refill Levothyroxine');
  await app.fill({ 'Quantity to add': '30' });
  await app.tap('Add to stock');
  await app.tap('Edit');
  await expect(app.field('Amount in stock')).toHaveValue('94');
  await app.fill({ Time: '9:00' });
  await app.tap('Save');
  await expect(app.text(/^Next: Tomorrow, 9:00/)).toBeVisible();
  await app.tap('Delete');
  await app.sheet().getByRole('button', { name: 'Delete' }).click();
  await expect(app.button(/^Metformin/)).toBeVisible();
  await expect(app.button(/^Levothyroxine/)).toBeHidden();

  await app.tab('History');
  await expect(app.text('Deleted medication')).toBeVisible();
  await app.tap(/^Levothyroxine.*Taken/);
  await app.choose('Skipped');
  await app.tap('Save');
  await expect(app.button(/^Levothyroxine.*Skipped/)).toBeVisible();
});

test('a second tab says why it cannot open the records', async ({ app, context }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Only one browser tab can open the database')).toBeVisible();
});
