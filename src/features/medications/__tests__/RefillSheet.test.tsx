import { screen, userEvent } from '@testing-library/react-native';
import { startPhone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';

test('an untracked stock is not shown as 0, and a refill starts to track it', async () => {
  const phone = await startPhone();
  const id = await phone.add();
  await renderApp(phone, `/medication/${id}`);
  await userEvent.press(await screen.findByRole('button', { name: 'Refill Estradiol' }));
  expect(screen.queryByText(/^In stock/)).toBeNull();
  await userEvent.type(screen.getByLabelText('Quantity to add'), '30');
  await userEvent.press(screen.getByRole('button', { name: 'Add to stock' }));
  expect(await screen.findByText('In stock: 30 tablets')).toBeOnTheScreen();
});
