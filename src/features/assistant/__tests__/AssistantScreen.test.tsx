import { act, fireEvent, screen } from '@testing-library/react-native';
import { startPhone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { recentMessages } from '../../../db/chat';

let phone;
beforeEach(async () => {
  phone = await startPhone();
});

async function ask(question) {
  fireEvent.changeText(await screen.findByLabelText('Ask a question', {}, { timeout: 20_000 }), question);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

function failOn(pattern) {
  phone.connection.beforeQuery = (sql) => {
    if (pattern.test(sql)) throw new Error('disk I/O error');
  };
}

test("a medication's name stays text", async () => {
  const name = '1. **B12** _x_ [a](b) <i> \\';
  await phone.add({ name, strength: null });
  await renderApp(phone, '/assistant');
  await ask('list my medications');
  await ask('when is my next dose');
  expect(screen.getAllByText(`${name}: 1 tablet`)).toHaveLength(2);
});

test('messages keep their order when the clock stands still or goes back', async () => {
  await renderApp(phone, '/assistant');
  await ask('aaa');
  await ask('bbb');
  phone.sleepUntil('2027-01-04 06:00');
  await ask('ccc');
  const messages = await phone.runtime.read((db) => recentMessages(db, 4));
  expect(messages.map(({ role, text }) => (role === 'user' ? text : role))).toEqual([
    'bbb',
    'assistant',
    'ccc',
    'assistant',
  ]);
});

test('urgent advice shows even when nothing can be read or saved', async () => {
  await renderApp(phone, '/assistant');
  await ask('aaa');
  failOn(/^(select|insert)/);
  await ask('chest pain');
  expect(screen.getByText('Get help now')).toBeOnTheScreen();
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('a question that cannot be looked up stays in the field', async () => {
  await renderApp(phone, '/assistant');
  failOn(/group by/);
  await ask('my adherence');
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue('my adherence');
});
