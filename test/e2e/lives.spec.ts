import { appOn, expect, test } from './app';
import { chooseFile, exportTo, openSettings } from './backupSteps';

async function addHormones(app, page) {
  async function begin(form, schedule, fields) {
    await app.tap('Add medication');
    await app.choose(form);
    await app.choose(schedule);
    await app.fill(fields);
  }
  await app.tab('Medications');
  await begin('Patch', 'Days of the week', { Name: 'Estradiol', Time: '9' });
  for (const name of ['Monday', 'Thursday']) await page.getByRole('checkbox', { name }).click();
  await app.tap('Save');
  await begin('Capsule', 'On and off cycle', {
    Name: 'Progesterone',
    'Dose amount': '2',
    'Days on': '12',
    'Days off': '16',
    Time: '10pm',
    'Start date (day 1 of a cycle)': '1/1/27',
    'Amount in stock': '60',
  });
  await app.tap('Save');
  await begin('Injection', 'Every few days', {
    Name: 'Leuprorelin',
    'Days from one dose to the next': '84',
    'Start date': '11/12/2026',
    'Amount in stock': '1',
  });
  await app.tap('Save');
  await app.tab('Today');
}

test('two months of hormones keep their figures over flights, weeks away and a new phone', async ({
  app,
  page,
  browser,
}, info) => {
  const banner = page.getByRole('region', { name: 'Notification' });
  async function answerReminder(at, name) {
    await app.setClock(at);
    await banner.getByRole('button', { name, exact: true }).click();
    await expect(banner).toBeHidden();
  }

  await app.open('empty', { mode: 'hrt', showNames: true });
  await addHormones(app, page);
  await answerReminder('2027-01-07 09:00', 'Take');
  await answerReminder('2027-01-07 22:00', 'Skip');

  await page.evaluate(() => dev.setZone('Europe/Paris'));
  await expect(app.button(/^Next dose, Tomorrow, 10:00/)).toBeVisible();
  await app.setClock('2027-01-08 20:00');
  await page.evaluate(() => dev.setZone('Asia/Ho_Chi_Minh'));
  await answerReminder('2027-01-09 02:11', 'Take');

  // By now 9 patches, 13 evening doses and 1 injection were due.
  await page.evaluate(() => dev.setPermission('denied'));
  await app.setClock('2027-02-05 12:00');
  await expect(app.button('Adherence, Last 30 days, 9%')).toBeVisible();
  await app.tap(/^Taken earlier, Leuprorelin/);
  await app.tap('Save');
  await expect(app.button('Adherence, Last 30 days, 13%')).toBeVisible();
  await app.tap('Refill Leuprorelin');
  await app.fill({ 'Quantity to add': '1' });
  await app.tap('Add to stock');
  await openSettings(page);
  const file = await exportTo(page, info.outputPath());

  const newPage = await browser.newPage();
  const moved = appOn(newPage);
  await newPage.addInitScript(() => sessionStorage.setItem('dev.lazy', '1'));
  await moved.launch('2027-03-04 08:00');
  await chooseFile(newPage, 'Restore from backup', file);
  await expect(moved.button(/^(Merge|Replace)/)).toHaveText([/^Replace/]);
  await moved.tap(/^Replace/);
  await newPage.getByRole('checkbox').click();
  for (const step of ['Continue', 'Continue', 'Allow reminders']) await moved.tap(step);

  // The month since the export does not count, which leaves the 4 doses of February 3 and 4.
  await expect(moved.button('Adherence, Last 30 days, 25%')).toBeVisible();
  await expect(moved.text('Day 7 of 12')).toBeVisible();
  expect((await moved.reminders())[0].fireAt).toBe(Date.parse('2027-03-04T09:00+07:00'));
  await moved.tab('Medications');
  await expect(moved.button(/^Leuprorelin, Next: Thu, Apr 29.*1 dose left.*Jul 22/)).toBeVisible();
  await expect(moved.button(/^Progesterone.*29 doses left.*May 4/)).toBeVisible();
  await newPage.close();
});
