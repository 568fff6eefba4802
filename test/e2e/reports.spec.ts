import type { Page } from '@playwright/test';
import { appOn, expect, test } from './app';
import { catalogue } from './tour';

async function openReports(page: Page, sample: string, language = 'en') {
  const app = appOn(page);
  await app.open(sample, { mode: 'kidney', language });
  const { tab, reports } = catalogue(language);
  await app.tab(tab.dialysis);
  await app.choose(reports.title);
}

/** The page that "Share with my doctor" prints, without its print dialog. */
async function share(page: Page, language = 'en') {
  const opening = page.context().waitForEvent('page');
  await appOn(page).tap(catalogue(language).reports.share);
  const tab = await opening;
  await tab.getByRole('heading', { level: 1 }).waitFor();
  const copy = await page.context().newPage();
  await copy.setContent(await tab.content());
  return copy;
}

test('check 8: three completed sessions and one missed read 75% at 30 days', async ({ app, page }) => {
  await openReports(page, 'fourSessions');
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(app.button(/^Completion rate/)).toContainText('75%');
  await expect(app.text('3 of 4 sessions completed.')).toBeVisible();
});

test('a month is reported on its own, and an unfinished one is marked', async ({ app, page }) => {
  await openReports(page, 'fourSessions');
  await app.choose('Month');
  await expect(app.text(/^This month is not over yet/)).toBeVisible();
  await expect(app.button('Completion rate, 100%, 1 of 1 session, +33 points, was 67%')).toBeVisible();
  await expect(app.button('Next month')).toBeDisabled();
  await app.tap('December 2026');
  await expect(app.button(/^Completion rate, 67%.*Nothing to compare/)).toBeInViewport();
  await app.tap('Previous month');
  await expect(app.text('No sessions in this period')).toBeVisible();
});

test('a tapped point shows its values and opens its session, and an edit reaches the report', async ({
  app,
  page,
}) => {
  await openReports(page, 'fourSessions');
  const chart = app.button(/^Chart: Blood pressure\. Before: 160\/92 mmHg, 2 readings/);
  await chart.waitFor();
  await app.tap(/^Blood pressure, 160\/92/);
  await expect(chart).toBeInViewport();
  await chart.click({ position: { x: 200, y: 60 } });
  await expect(app.text('Before: 170/94')).toBeVisible();
  await app.tap('Later point');
  await expect(app.text('After: 130/80')).toBeVisible();
  await app.tap('Open session');
  const systolic = app.field(/Systolic/).first();
  await expect(systolic).toHaveValue('150');
  await systolic.fill('130');
  await app.tap('Save');
  await expect(app.button(/^Blood pressure, 150\/92/)).toBeVisible();
});

test('the keyboard reaches a chart’s values, from the newest back', async ({ app, page }) => {
  await openReports(page, 'fourSessions');
  await app.button(/^Chart: Fluid removed/).press('Enter');
  await expect(page.getByRole('status').filter({ hasText: 'Jan 4' })).toContainText('2,000 mL');
  await app.button('Earlier point').press('Enter');
  await expect(page.getByRole('status').filter({ hasText: 'Dec 30' })).toHaveText(/AM0 mL$/);
  expect(await app.accessFaults()).toEqual([]);
});

test('the type filter appears when a period holds both types', async ({ app, page }) => {
  await openReports(page, 'bothTypes');
  await expect(app.button(/^Fluid removed/)).toHaveCount(1);
  await expect(page.getByRole('radiogroup', { name: 'Type of dialysis' })).toBeHidden();
  await app.choose('90 days');
  await expect(app.button(/^Fluid removed/)).toHaveCount(2);
  await app.choose('Peritoneal');
  await expect(app.button(/^Fluid removed/)).toHaveText([/Peritoneal, per day/]);
  await expect(app.button(/^Chart: Weight/)).toBeHidden();
});

test('the page for the doctor has the screen’s figures, and notes stay text', async ({ page }) => {
  await openReports(page, 'fourSessions');
  const printed = await share(page);
  await expect(printed.locator('.tiles')).toContainText('75%');
  await expect(printed.getByRole('row', { name: /Jan 4/ })).toHaveAccessibleName(
    /150\/90 130\/80 72\.8 70\.0 2,000 10\.0 4$/,
  );
  await expect(printed.getByText('<b>Bus</b> & taxi strike')).toBeVisible();
});

for (const [sample, language, medications] of [
  ['hemo', 'de', 4],
  ['bothTypes', 'en', 12],
  ['bothTypes', 'de', 12],
] as const) {
  test(`90 days of ${sample} and ${medications} medications fit on the first page in ${language}`, async ({
    app,
    page,
  }) => {
    await openReports(page, sample, language);
    await app.choose(/^90/);
    await expect(
      app.text(catalogue(language).reports.comparedDays_other.replace('{{count}}', 90)),
    ).toBeVisible();
    const printed = await share(page, language);
    await expect(printed.getByRole('listitem')).toHaveCount(medications);
    await printed.addStyleTag({ content: '.records { display: none }' });
    const pdf = await printed.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('a long German title stays whole and inside its tile', async ({ app, page }) => {
  const { title } = catalogue('de').reports.fluid;
  await openReports(page, 'fourSessions', 'de');
  const tile = app.button(new RegExp(`^${title}`));
  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 844 });
    const [outer, inner] = [await tile.boundingBox(), await tile.getByText(title).boundingBox()];
    expect(inner.x + inner.width).toBeLessThanOrEqual(outer.x + outer.width - 12);
    expect(inner.height).toBeLessThan(24);
  }
});

test('the longest Arabic month stays on one line at 320 px', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openReports(page, 'fourSessions', 'ar');
  expect((await app.text('أغسطس').boundingBox()).height).toBeLessThan(24);
});
