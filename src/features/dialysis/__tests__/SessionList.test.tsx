import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { DAILY, repeat } from '../../../core/dialysis/__tests__/drafts';
import { startPatient } from './patient';

test('"Mark unlogged as completed" changes only the unlogged exchanges of its day', async () => {
  const patient = await startPatient();
  await patient.add({ type: 'peritoneal', ...repeat(DAILY, '2027-01-05', ['12:00', '22:00']) });
  await patient.openAt('2027-01-10 08:00');
  await patient.edit('2027-01-05 12:00', { chosenStatus: 'missed' });
  await renderApp(patient, '/dialysis');

  const [latestDayButton] = await screen.findAllByRole('button', { name: 'Mark unlogged as completed' });
  await userEvent.press(latestDayButton);
  await screen.findAllByText('Completed');

  const statuses = (await patient.all()).map(({ status }) => status);
  expect(statuses).toEqual(['missed', 'missed', 'missed', 'completed', 'missed', 'completed']);
});
