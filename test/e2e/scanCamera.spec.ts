import { expect, test } from './app';

test.use({
  permissions: ['camera'],
  launchOptions: [
    ({ launchOptions }, run) => run({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
    { scope: 'worker' },
  ],
});

test("a photo from the camera is read, and Chromium's test picture holds no prescription", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Add medication');
  await app.tap('Scan prescription');
  await app.tap('Take photo');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await app.tap('Take photo');
  await expect(page.getByRole('alert')).toHaveText(/^(Couldn't read text|No medication was found)/, {
    timeout: 60_000,
  });
});
