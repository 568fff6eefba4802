import { screen, userEvent } from '@testing-library/react-native';
import { startPhone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';

test('after a flight over the date line, a dose taken on time still reads so', async () => {
  const phone = await startPhone({ at: '2027-01-05 08:00', zone: 'Asia/Tokyo' });
  await phone.add();
  await phone.log('2027-01-05');
  await phone.flyTo('Pacific/Honolulu');
  await renderApp(phone, '/history');
  await userEvent.press(await screen.findByRole('radio', { name: /January 5, All taken/ }));
  expect(await screen.findByRole('button', { name: /1:00.PM, Taken$/ })).toHaveTextContent(
    /Taken: Today, 1:00.PM/,
  );
});

test('a long day is folded until "Show more"', async () => {
  const phone = await startPhone();
  await phone.add({ scheduleType: 'everyNHours', intervalHours: 1 });
  await renderApp(phone, '/history');
  const rows = () => screen.findAllByRole('button', { name: /^Estradiol/ });
  expect(await rows()).toHaveLength(8);
  await userEvent.press(screen.getByRole('button', { name: 'Show more' }));
  expect(await rows()).toHaveLength(16);
});
