import { expect, test } from './app';

test.beforeEach(({ app }) => app.open('empty', { mode: 'hrt' }));

test('an article opens with the network off, with every section', async ({ app, page }) => {
  await app.goOffline();
  await app.tab('Library');
  await app.tap(/^Estradiol tablets,/);
  await expect(page.getByRole('heading')).toHaveText([
    'Estradiol tablets',
    'Overview',
    'Dosage guide',
    'Effect timeline',
    'Monitoring',
    'Red flags',
    'Availability in Vietnam',
    'Sources',
  ]);
  await expect(app.text('2–6 mg a day').locator('..')).toContainText('WPATH Standards of Care 8, 2022');
  await expect(page.getByRole('listitem').filter({ hasText: 'Breast growth' })).toHaveText(
    /Begins: 3–6\smonths.*Full effect: 2–5\syears/,
  );

  await app.tap('Red flags');
  await expect(app.text('Get emergency help now')).toBeInViewport();
  expect(await app.accessFaults()).toEqual([]);
});

test('a dosage guide puts its warnings before its figures', async ({ app }) => {
  await app.tab('Library');
  await app.tap(/^Cyproterone/);
  await expect(app.text(/^Caution$|^10\smg a day$/)).toHaveText(['Caution', '10 mg a day']);
});

test('filters and search narrow the list, and an empty result leads back', async ({ app }) => {
  await app.tab('Library');
  await expect(app.text(/^\d+ articles?$/)).toHaveCount(3);
  for (const [facet, value] of [
    ['Therapy', 'Menopausal'],
    ['Hormone', 'Estradiol'],
    ['Route', 'Patch'],
  ]) {
    await app.tap(`${facet}, All`);
    await app.choose(value);
  }
  await expect(app.text(/^\d+ articles?$/)).toHaveText(['1 article']);
  await expect(app.button(/^Estradiol patches for menopause/)).toBeVisible();

  await app.fill({ 'Search the library': 'sustanon' });
  await app.tap('Show all articles');
  await expect(app.text(/^\d+ articles?$/)).toHaveCount(3);
  await app.fill({ 'Search the library': 'sustanon' });
  await expect(app.button(/^Mixed testosterone esters/)).toBeInViewport();
});
