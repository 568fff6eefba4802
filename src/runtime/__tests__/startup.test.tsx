import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { startPhone } from '../../../test/phone';
import { createLauncher } from '../launcher';
import { Startup } from '../Startup';

test('a database that will not open gives an error with Retry, and is never reset', async () => {
  const phone = await startPhone();
  const id = await phone.add();
  phone.connection.sqlite.pragma('user_version = 99');
  render(
    <Startup launcher={createLauncher(phone.runtime.services)}>
      <Text>Open</Text>
    </Startup>,
  );
  expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();

  phone.connection.sqlite.pragma('user_version = 1');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect((await phone.medication(id)).name).toBe('Estradiol');
});
