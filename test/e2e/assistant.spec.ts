import { expect, test } from './app';

const answers = (page) => page.getByRole('article');
const chips = (page, name = 'Suggested questions') =>
  page.getByRole('group', { name }).last().getByRole('button');
const followUps = (page) => chips(page, 'Follow-up questions');

async function ask(app, question) {
  await app.field('Ask a question').fill(question);
  await app.tap('Send');
}

test('check 5: a low stock is refilled from the chat', async ({ app, page }) => {
  await app.open('empty');
  await app.tap('Add medication');
  await app.fill({ Name: 'Ramipril', 'Dose amount': '1' });
  await app.choose('Every day');
  await app.fill({ Time: '8:00 AM', 'Amount in stock': '5', 'Refill threshold': '5' });
  await app.tap('Save');
  await app.tap(/^Take, Ramipril/);
  await expect(app.text('In stock: 4 tablets')).toBeVisible();

  await app.tab('Assistant');
  await expect(app.text('How can I help?')).toBeVisible();
  await expect(app.button('Refill Ramipril')).toBeInViewport();
  await app.tap('Is any medication running low?');
  await expect(answers(page)).toContainText('Low stock: Ramipril');
  await answers(page).getByRole('button', { name: 'Refill Ramipril' }).click();
  await app.fill({ 'Quantity to add': '30' });
  await app.tap('Add to stock');
  await expect(app.sheet()).toBeHidden();
  await expect(app.button('Refill Ramipril')).toBeHidden();

  await ask(app, 'how many ramipril are left');
  await expect(answers(page).last()).toContainText('Ramipril: 34 tablets');
});

test('check 6: Kidney mode offers 8 kidney chips and gives the date of the next session', async ({
  app,
  page,
}) => {
  await app.open('hemo');
  await app.tab('Assistant');
  await expect(chips(page)).toHaveText([
    /next session/,
    /completion/,
    /pressure/,
    /fluid/,
    /felt/,
    /summary/,
    /meal/,
    /warning/,
  ]);
  await ask(app, 'next session');
  await expect(answers(page)).toContainText('Next session: Friday, January 8, 2027');
  await expect(answers(page)).toContainText('consult your doctor');
});

test('check 7: an unrelated question gets the fallback with 8 chips', async ({ app, page }) => {
  await app.open('empty');
  await app.tab('Assistant');
  await ask(app, 'weather tomorrow');
  await expect(answers(page)).toContainText('I do not have an answer for that');
  await expect(followUps(page)).toHaveCount(8);

  await followUps(page).first().click();
  await expect(answers(page).last()).toContainText('You have not added a medication yet.');
  await app.tap('Add medication');
  await expect(app.field('Name')).toBeVisible();
});

test('the chat survives a restart, pages back and can be cleared', async ({ app, page }) => {
  await app.open('empty');
  await app.tab('Assistant');
  for (const letter of 'abcdefghij') await ask(app, `zzz${letter}`);
  await expect(answers(page)).toHaveCount(8);
  await app.reminders();
  await page.reload();
  await expect(app.text(/^zzz/)).toHaveText([...'cdefghij'].map((letter) => `zzz${letter}`));
  await expect(chips(page).first()).toBeInViewport();

  await app.tap('Show earlier messages');
  await expect(answers(page)).toHaveCount(10);
  await expect(app.text('zzzc')).toBeInViewport();
  await expect(app.text('does not replace medical advice')).toBeInViewport();

  await app.tap('Clear the chat');
  await app.tap('Delete');
  await expect(app.sheet()).toBeHidden();
  await expect(answers(page)).toHaveCount(0);
  await expect(chips(page)).toHaveCount(8);
});

test('the chips stay within reach and follow the mode', async ({ app, page }) => {
  await app.open('regular');
  await app.tab('Assistant');
  await app.tap('How is my adherence?');
  await app.tap('Suggested questions');
  await expect(chips(page)).toHaveCount(8);
  await chips(page).last().click();
  await expect(answers(page)).toHaveCount(2);

  await page.evaluate(() => dev.changeSettings({ mode: 'hrt' }));
  await expect(chips(page)).toHaveCount(8);
  await expect(app.button('When will I see changes on HRT?')).toBeInViewport();
});

test('an urgent answer stands out and is read from its start, in the room that a keyboard leaves', async ({
  app,
  page,
}) => {
  await app.open('regular');
  await app.tab('Assistant');
  await app.tap('How do I travel with my medicines?');
  await page.setViewportSize({ width: 320, height: 480 });
  await ask(app, 'chest pain');
  await expect(page.getByRole('heading', { name: 'Get help now' })).toBeInViewport();
  await expect(app.field('Ask a question')).toBeInViewport();
  await expect(answers(page).last().getByRole('button')).toHaveCount(0);
  expect(await app.accessFaults()).toEqual([]);
});
