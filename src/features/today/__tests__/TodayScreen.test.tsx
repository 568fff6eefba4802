import { screen, userEvent } from '@testing-library/react-native';
import { startPhone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';

const tap = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('Take asks first when a weekly dose is crowded', async () => {
  const phone = await startPhone({ at: '2027-01-04 08:00' });
  const id = await phone.add({ scheduleType: 'weekly', weekdays: [1] });
  await phone.log('2027-01-04');
  await phone.edit(id, { weekdays: [2] });
  await phone.openAt('2027-01-05 08:00');
  await renderApp(phone);

  await tap(/^Take, Estradiol/);
  expect(screen.getByText(/^Estradiol was last taken: Yesterday, 8:00/)).toBeOnTheScreen();
  expect(await phone.day('2027-01-05')).toEqual(['08:00 pending']);
  await tap('Log as taken');
  await screen.findByRole('button', { name: /^Undo/ });
  expect(await phone.day('2027-01-05')).toEqual(['08:00 taken']);
});

test('a missed weekly dose offers "Taken earlier" and Skip, never Take', async () => {
  const phone = await startPhone();
  await phone.add({ scheduleType: 'weekly', weekdays: [1] });
  await phone.openAt('2027-01-06 08:00');
  await renderApp(phone);
  expect(await screen.findByRole('button', { name: /^Taken earlier/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Skip/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Take,/ })).toBeNull();
});

test('a log that cannot be saved says so and changes nothing', async () => {
  const phone = await startPhone();
  await phone.add({ stock: 5 });
  await renderApp(phone);
  phone.connection.beforeQuery = (sql) => {
    if (sql.startsWith('insert into "medications"')) throw new Error('disk full');
  };
  await tap(/^Take, Estradiol/);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await phone.day('2027-01-04')).toEqual(['08:00 pending']);
});

test('one tap marks the missed daily doses of a time, and leaves a weekly one alone', async () => {
  const phone = await startPhone();
  await phone.add({ name: 'Metformin' });
  await phone.add({ name: 'Ramipril' });
  await phone.add({ scheduleType: 'weekly', weekdays: [1] });
  await phone.openAt('2027-01-04 13:00');
  await renderApp(phone);
  await tap(/^Mark missed doses as taken, 8:00/);
  await screen.findByRole('button', { name: /^Undo all/ });
  expect((await phone.agenda()).map(({ dose }) => dose.status)).toEqual(['missed', 'taken', 'taken']);
});

test.each(['12:30', '13:05'])(
  'at %s the 13:00 dose is listed before missed and later doses',
  async (time) => {
    const phone = await startPhone();
    await phone.add({ times: ['08:00', '13:00', '20:00'] });
    await phone.openAt(`2027-01-04 ${time}`);
    await renderApp(phone);
    await screen.findByRole('button', { name: /^Skip, Estradiol, 8:00\sPM/ });
    const slotHeadings = screen.getAllByRole('heading', { name: /\d:00/ });
    expect(slotHeadings[0]).toHaveTextContent(/^1:00\sPM/);
    expect(slotHeadings[1]).toHaveTextContent(/^8:00\sAM/);
    expect(slotHeadings[2]).toHaveTextContent(/^8:00\sPM/);
  },
);

test('a reminder from an earlier day leads to History', async () => {
  const phone = await startPhone();
  await phone.add();
  await phone.openAt('2027-01-05 07:00');
  await phone.runtime.respond({ notificationId: phone.reminders.delivered()[0].id, action: 'open' });
  await renderApp(phone);
  await tap('Open History');
  expect(await screen.findByRole('radio', { name: /January 4, None taken/ })).toBeOnTheScreen();
});
