import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

/** A Thursday, in the browser's zone. */
const START = '2027-01-07 08:05';

type Name = string | RegExp;

export function appOn(page: Page) {
  const exactly = (name: Name) => ({ name, exact: typeof name === 'string' });
  const app = {
    /** A first launch, with the clock set. */
    async launch(at = START) {
      await page.goto('/');
      await page.evaluate((local) => dev.setClock(local), at);
    },
    /** Today, past onboarding, with a sample from dev/samples. */
    async open(sample = 'empty', settings = {}, at = START) {
      await app.launch(at);
      await page.evaluate((name) => dev.loadSample(name), sample);
      await page.evaluate((changes) => dev.changeSettings(changes), settings);
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    button: (name: Name) => page.getByRole('button', exactly(name)),
    field: (name: Name) => page.getByRole('textbox', exactly(name)),
    text: (text: Name) => page.getByText(text).filter({ visible: true }),
    sheet: () => page.getByRole('dialog'),
    tap: (name: Name) => app.button(name).click(),
    choose: (name: Name) => page.getByRole('radio', exactly(name)).click(),
    tab: (name: Name) => page.getByRole('tab', exactly(name)).click(),
    async fill(fields: Record<string, string>) {
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
    },
    setClock: (at: string) => page.evaluate((local) => dev.setClock(local), at),
    reminders: () => page.evaluate(() => dev.pendingReminders()),
    go: (href: Parameters<typeof dev.go>[0]) => page.evaluate(`dev.go(${JSON.stringify(href)})`),
    /** What axe finds against WCAG AA, once nothing is fading in. */
    async accessFaults() {
      await page.evaluate(() => Promise.allSettled(document.getAnimations().map(({ finished }) => finished)));
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    },
    async goOffline() {
      await page.evaluate(() => dev.keepBundleAtHand());
      await page.context().setOffline(true);
    },
  };
  return app;
}

/** Every test also fails on a console error or warning, and on a request that leaves the app's origin. */
export const test = base.extend<{ app: ReturnType<typeof appOn> }>({
  app: [
    async ({ page, context, baseURL }, run) => {
      const faults: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) faults.push(message.text());
      });
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url}`);
      });
      await context.addInitScript(
        () => location.protocol === 'http:' && sessionStorage.setItem('dev.lazy', '1'),
      );
      await run(appOn(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
