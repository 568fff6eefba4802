import { readFileSync } from 'node:fs';
import { expect } from './app';

export const catalogue = (language) => JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));

/** Walks through every screen in the device's language, and calls `inspect(name)` on each. */
export async function tour({ app, page }, language, inspect) {
  const words = catalogue(language);
  const { common } = words;
  async function stop(name, href?) {
    if (href) await app.go(href);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })));
    await expect(page.getByRole('progressbar', { name: common.loading })).toHaveCount(0);
    await inspect(name);
  }
  async function load(sample) {
    await page.evaluate((name) => dev.loadSample(name), sample);
    await stop(`today-${sample}`, '/');
  }

  await app.launch();
  await expect(app.text(words.onboarding.welcome)).toBeVisible();
  for (const step of ['language', 'disclaimer', 'mode']) {
    if (step === 'disclaimer') await page.getByRole('checkbox').click();
    await stop(`onboarding-${step}`);
    await app.tap(common.continue);
  }
  await stop('onboarding-reminders');
  await app.tap(common.notNow);
  await expect(app.text(words.today.nothingDue)).toBeVisible();
  await stop('today-empty');
  for (const name of ['medications', 'history', 'dialysis']) await stop(`${name}-empty`, `/${name}`);
  await app.choose(words.reports.title);
  await stop('reports-empty');

  for (const sample of ['peritoneal', 'hemo']) {
    await load(sample);
    await app.go('/dialysis');
    await app.choose(words.reports.title);
    await expect(app.text(words.reports.months.subtitle)).toBeVisible();
    await stop(`reports-${sample}`);
    await app.choose(words.reports.sessions);
    await stop(`sessions-${sample}`);
  }
  await stop('assistant', '/assistant');
  await page.getByRole('group', { name: words.assistant.suggestions }).getByRole('button').last().click();
  await stop('assistant-answer');

  await load('hrt');
  await stop('library', '/library');
  await app.button(/.{30}/).first().click();
  await expect(app.text(words.library.section.sources).first()).toBeVisible();
  await stop('article');
  await app.tap(common.back);

  await load('regular');
  await stop('history', '/history');
  await app.tap(/Levothyroxine/);
  await stop('dose-log');
  await app.tap(common.close);
  await stop('medications', '/medications');
  await app.tap(/Ramipril/);
  await stop('medication');
  await app.tap(common.edit);
  await stop('medication-editor');
  await app.tap(common.back);
  await app.tap(common.back);

  await stop('more', '/more');
  for (const path of ['session/new', 'scan/prescription', 'scan/schedule', 'settings', 'privacy']) {
    await stop(path.replace('/', '-'), `/${path}`);
    await app.tap(common.back);
  }
}
