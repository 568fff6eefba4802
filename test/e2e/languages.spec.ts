import { expect, test } from './app';
import { catalogue, tour } from './tour';

const LOCALES = 'vi-VN en-GB es-MX fr-FR de-DE pt-BR zh-CN ja-JP ko-KR id-ID ar-EG th-TH'.split(' ');

/** Runs in the page. The texts that are cut short, or that leave the screen or their control. */
function overflowing() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((node) => {
      if (!node.textContent || !node.checkVisibility({ opacityProperty: true })) return false;
      const letters = new Range();
      letters.selectNodeContents(node);
      const { left, right } = letters.getBoundingClientRect();
      const leaves = (box) => box && (left < box.left - 4 || right > box.right + 4);
      const control = node.closest('[role=button], [role=radio]')?.getBoundingClientRect();
      const screen = scrollsSideways(node) ? null : { left: 4, right: innerWidth - 4 };
      return node.scrollWidth > node.clientWidth + 1 || leaves(control) || leaves(screen);
    })
    .map((node) => node.textContent);
}

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

    test('a fresh launch is in the device’s language, and no screen overflows at 320 px', async ({
      app,
      page,
    }) => {
      await tour({ app, page }, locale.slice(0, 2), async (screen) => {
        expect.soft(await page.evaluate(overflowing), screen).toEqual([]);
      });
    });
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    test('every screen meets WCAG AA', async ({ app, page }) => {
      test.slow();
      await tour({ app, page }, 'en', async (screen) =>
        expect.soft(await app.accessFaults(), screen).toEqual([]),
      );
    });
  });
}

test('check 12: articles open offline, and Arabic turns the layout and the reminders at once', async ({
  app,
  page,
}) => {
  const arabic = catalogue('ar');
  const tabsRunRight = async () => {
    const [first, last] = await Promise.all(
      [0, 4].map((index) => page.getByRole('tab').nth(index).boundingBox()),
    );
    return first.x < last.x;
  };
  async function readArticle({ tab, library, common }) {
    await app.tab(tab.library);
    await app.button(/.{30}/).first().click();
    await expect(page.getByRole('heading', { name: library.section.dosage })).toBeVisible();
    await app.tap(common.back);
  }

  await app.open('hrt');
  await app.goOffline();
  await readArticle(catalogue('en'));
  expect(await tabsRunRight()).toBe(true);

  await app.tab('More');
  await app.tap(/^Settings/);
  await app.tap(/^Language/);
  await app.choose('العربية');
  await app.tap(arabic.common.done);
  await app.tap(arabic.common.back);
  expect(await tabsRunRight()).toBe(false);
  await readArticle(arabic);
  expect((await app.reminders())[0].title).toBe(arabic.reminder.neutralTitle);
});
