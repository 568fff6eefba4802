import { DAILY, repeat } from '../../../core/dialysis/__tests__/drafts';
import { startPatient } from './patient';

const EXCHANGE = { type: 'peritoneal', durationMin: 30 };
const DRAINED = { ...EXCHANGE, fillMl: 2000, drainMl: 2200 };

describe('readings typed into a new session', () => {
  test.each([
    ['at its time', '2027-01-04 12:00', '07:30'],
    ['later that day', '2027-01-04 19:00', '15:00'],
    ['once it counts as missed', '2027-01-07 12:00', '08:00'],
  ])('complete the planned hemodialysis %s', async (_, now, time) => {
    const patient = await startPatient();
    await patient.add({ weightPreKg: 72.8, notes: 'Bloods' });
    const [{ id }] = await patient.all();
    await patient.openAt(now);
    await patient.add({ time, weightPostKg: 70, notes: 'Cramps' });
    expect(await patient.all()).toMatchObject([
      { id, status: 'completed', weightPreKg: 72.8, weightPostKg: 70, notes: 'Bloods\nCramps' },
    ]);
  });

  test('leave a session under way planned, and at its own time', async () => {
    const patient = await startPatient();
    await patient.add();
    await patient.openAt('2027-01-04 07:40');
    await patient.add({ time: '08:00', weightPreKg: 72.8 });
    expect(await patient.starts()).toEqual(['01-04 07:30']);
    expect(await patient.all()).toMatchObject([{ status: 'planned', weightPreKg: 72.8 }]);
  });

  test('never replace those of a completed session', async () => {
    const patient = await startPatient({ at: '2027-01-04 12:00' });
    await patient.add({ wellness: 4 });
    expect(await patient.add({ time: '08:00', wellness: 1 })).toEqual({ kind: 'timeTaken' });
    expect(await patient.all()).toMatchObject([{ wellness: 4 }]);
  });

  test('go to the nearest exchange within two hours, and are otherwise an extra one', async () => {
    const patient = await startPatient();
    await patient.add({ ...EXCHANGE, ...repeat(DAILY, '2027-01-04', ['10:00', '17:00']) });
    await patient.openAt('2027-01-04 15:00');
    for (const time of ['08:00', '08:40', '14:00']) await patient.add({ ...DRAINED, time });
    const day = (await patient.all()).map(
      (one) => `${patient.local(one.scheduledStart).slice(11)} ${one.status}`,
    );
    expect(day).toEqual([
      '08:00 completed',
      '08:40 completed',
      '10:00 planned',
      '14:00 completed',
      '17:00 planned',
    ]);
  });
});

test('a second session on one day, with nothing logged, is its own', async () => {
  const patient = await startPatient();
  await patient.add();
  await patient.add({ time: '15:00', notes: 'Extra' });
  expect(await patient.starts()).toEqual(['01-04 07:30', '01-04 15:00']);
});
