import { expect, test } from './app';

const KIDNEY = { mode: 'kidney' };
/** In the hemo sample, Friday's session has just ended. */
const AFTER_SESSION = '2027-01-08 11:35';

test('check 9: a new session has its reminder on, and BP 300/100 is blocked', async ({ app, page }) => {
  await app.open('empty', KIDNEY);
  await app.tap('Add session');
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  await expect(app.button('Remind me, 1 h before')).toBeVisible();
  await app.fill({ 'Systolic BP, Before': '300', 'Diastolic BP, Before': '100' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 60 to 260.');
  await expect(app.text(/Not saved yet.*60 to 260/s)).toBeInViewport();
  await expect(app.field('Systolic BP, Before')).toBeFocused();
  expect(await app.reminders()).toEqual([]);

  await app.fill({ 'Systolic BP, Before': '130/85', 'Diastolic BP, Before': '' });
  await app.tap('Save');
  await app.tap(/^Next session, Today, 9:00/);
  await expect(app.field('Diastolic BP, Before')).toHaveValue('85');
  expect(await app.reminders()).toHaveLength(1);
});

test('an ended session is logged from Today with the Next key', async ({ app, page }) => {
  await app.open('hemo');
  await app.setClock(AFTER_SESSION);
  await expect(app.button(/^Take, /).first()).toBeInViewport({ ratio: 1 });
  await app.tap('Add readings');
  await expect(app.field('Systolic BP, Before')).toBeFocused();
  await expect(app.field('Target weight')).toHaveValue('70.5');
  await page.keyboard.type('148\n86\n72,8\n128\n76\n70\n', { delay: 30 });
  await expect(app.field('Fluid removed')).toHaveValue('');
  await app.tap('Use the weight lost: 2,800 mL');
  await app.choose('4, Good');
  await app.tap('Save');

  await app.tab('Dialysis');
  for (const figure of ['148/86', '128/76', '2,800 mL'])
    await expect(app.text(figure).first()).toBeInViewport();
});

test('one tap on Done completes a session, and it can be undone', async ({ app }) => {
  await app.open('hemo');
  await app.setClock(AFTER_SESSION);
  await app.tap('Done');
  await app.tap('Undo');
  await expect(app.text('How did your session go?')).toBeVisible();
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Done');
  await app.tab('Dialysis');
  await app.tab('Today');
  await expect(app.button(/^Next session, Mon, Jan 11/)).toBeVisible();
  await expect(app.button('Add readings')).toBeHidden();
});

test('litres and an odd weight are asked about, and a low pressure is saved with a calm line', async ({
  app,
}) => {
  await app.open('hemo');
  await app.setClock(AFTER_SESSION);
  await app.tap('Add readings');
  await app.fill({
    'Systolic BP, After': '85',
    'Diastolic BP, After': '50',
    'Weight, After': '78',
    'Fluid removed': '2.5',
  });
  await app.tap('Save');
  const question = app.text(/^Is 2.5 in litres\? That would be 2,500 mL/);
  await expect(question).toBeVisible();
  await app.tap('Use 2,500 mL');
  await expect(question).toBeHidden();
  await app.tap('Save');
  await expect(app.sheet()).toContainText('78 kg is far from the weight before it');
  await app.tap('Save as entered');
  await expect(app.sheet()).toContainText('85/50. Please contact your care team.');
  await app.sheet().getByRole('button', { name: 'Done' }).click();

  await app.tab('Dialysis');
  await app.tap(/^Edit, Today/);
  await expect(app.field('Fluid removed')).toHaveValue('2500');
});

test('an exchange leads with fill and drain, and shows what was retained', async ({ app, page }) => {
  await app.open('peritoneal');
  await app.setClock('2027-01-07 12:35');
  await app.tap('Add readings');
  await expect(app.field('Fill')).toBeFocused();
  await app.tap('Use the last fill: 2,000 mL');
  await expect(app.field('Drain')).toBeFocused();
  await page.keyboard.type('1855');
  await expect(app.text('145 mL retained')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Completed' })).toBeChecked();
  await app.tap('Save');
  await app.tab('Dialysis');
  await expect(app.text('145 mL retained').first()).toBeInViewport();
});

test('an exchange done ahead of its time is logged with no question about the series', async ({ app }) => {
  await app.open('peritoneal');
  await app.setClock('2027-01-07 11:45');
  await app.tap(/^Next session, Today, 12:00/);
  await app.tap('It just ended');
  await app.fill({ Fill: '2000', Drain: '2250' });
  expect(await app.accessFaults()).toEqual([]);
  await app.tap('Save');
  await expect(app.button(/^Next session, Today, 5:00/)).toBeVisible();
});

test('a future session cannot be completed until it is moved back', async ({ app }) => {
  await app.open('empty', KIDNEY);
  await app.tab('Dialysis');
  await app.button('Add session').last().click();
  await app.choose('Peritoneal');
  await app.choose('3, Okay');
  await app.tap('Save');
  await expect(app.text(/^A future session cannot be completed/)).toBeVisible();
  await app.tap('It just ended');
  await app.tap('Save');
  await expect(app.button(/^Edit, Today, 7:3/)).toBeVisible();
  await expect(app.text(/^Completed$/)).toBeVisible();
});

test('a repeat is added, then edited and deleted from one session on', async ({ app, page }) => {
  await app.open('empty', KIDNEY);
  await app.tap('Add session');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  for (const name of ['Monday', 'Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await app.fill({ Until: '01/31/2027' });
  await expect(app.text('10 sessions')).toBeVisible();
  await app.tap('Save');

  await app.tab('Dialysis');
  await app.tap('Show more');
  await app.tap(/^Edit, Mon, Jan 11/);
  await app.fill({ 'Start time': '13:00' });
  await app.tap('Save');
  await expect(app.sheet()).toContainText('8 later sessions would change');
  await app.tap('This and following');
  await app.tap(/^Delete, Wed, Jan 13, 1:00/);
  await app.tap('This and following');
  await expect(app.button(/^Delete, /)).toHaveCount(2);
  expect(await app.reminders()).toHaveLength(2);

  await app.tab('Today');
  await app.tap('Extend');
  await app.tap('Save');
  await expect(app.button(/^Next session/)).toBeVisible();
  await expect(app.text('Your planned sessions end soon')).toBeHidden();
});

test('a tapped reminder opens its session', async ({ app, page }) => {
  await app.open('hemo');
  await app.reminders();
  await app.setClock('2027-01-08 06:31');
  await page.getByRole('button', { name: /Starts: Today, 7:30/ }).click();
  await expect(app.text(/Hemodialysis · Today, 7:30/)).toBeVisible();
  await expect(app.field('Systolic BP, Before')).toBeInViewport();
});

test('the list scrolls back to the first session', async ({ app, page }) => {
  await app.open('hemo');
  await app.tab('Dialysis');
  await app.text(/^Past$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.button(/^Edit, Jul 8, 2026/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('the five wellness scores share one row in German at 320 px', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open('empty', { language: 'de' });
  await app.go('/session/new');
  const top = async (name) => (await page.getByRole('radio', { name }).boundingBox()).y;
  await expect.poll(async () => (await top(/^5, /)) - (await top(/^1, /))).toBe(0);
});

test('the next exchange keeps its local time after a time zone change', async ({ app, page }) => {
  await app.open('peritoneal', {}, '2027-01-07 13:00');
  await expect(app.button(/^Next session, Today, 5:00\sPM/)).toBeVisible();
  await page.evaluate(() => dev.setZone('Pacific/Auckland'));
  await expect(app.button(/^Next session, Today, 10:00\sPM/)).toBeVisible();
});
