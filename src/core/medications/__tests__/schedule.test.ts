import fc from 'fast-check';
import { medicationInput } from '../../../../test/builders';
import { addDays, daysBetween } from '../../time';
import { cyclePlace, doseTimes } from '../schedule';
import { medicationSchema } from '../schema';

const START = '2027-01-04';

test('a cycle is on when the days since its start, modulo its length, are under the on days', () => {
  const days = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(days, days, fc.nat(900), (cycleOnDays, cycleOffDays, offset) => {
      const cycle = medicationInput({ scheduleType: 'cycle', cycleOnDays, cycleOffDays });
      const date = addDays(START, offset);
      const on = offset % (cycleOnDays + cycleOffDays) < cycleOnDays;
      expect([...doseTimes(cycle, { from: date, to: date }, 'America/Santiago')]).toHaveLength(on ? 1 : 0);
    }),
  );
});

test('a cycle knows its place', () => {
  const cycle = medicationInput({ scheduleType: 'cycle', cycleOnDays: 21, cycleOffDays: 7 });
  expect(cyclePlace(cycle, addDays(START, 8))).toEqual({ phase: 'on', day: 9, of: 21 });
  expect(cyclePlace(cycle, addDays(START, 25))).toEqual({ phase: 'off', daysLeft: 3 });
  expect(cyclePlace(cycle, addDays(START, -1))).toBeNull();
});

test('an hourly schedule read in two parts gives the same doses as read whole', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 72 }),
      fc.nat(daysBetween('2027-03-01', '2027-04-10')),
      (intervalHours, cut) => {
        const hourly = medicationInput({ scheduleType: 'everyNHours', intervalHours });
        const read = (from, to) => [...doseTimes(hourly, { from, to }, 'America/Santiago')];
        const middle = addDays('2027-03-01', cut);
        expect([...read('2027-03-01', middle), ...read(addDays(middle, 1), '2027-04-10')]).toEqual(
          read('2027-03-01', '2027-04-10'),
        );
      },
    ),
  );
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(81) }, 'name'],
  [{ doseAmount: 0 }, 'doseAmount'],
  [{ times: [] }, 'times'],
  [{ times: ['08:00', '08:00'] }, 'times.1'],
  [{ scheduleType: null }, 'scheduleType'],
  [{ scheduleType: 'everyNDays' }, 'intervalDays'],
  [{ scheduleType: 'everyNDays', intervalDays: 366 }, 'intervalDays'],
  [{ scheduleType: 'everyNHours', intervalHours: 73 }, 'intervalHours'],
  [{ scheduleType: 'everyNHours', intervalHours: 8, times: ['08:00', '09:00'] }, 'times.1'],
  [{ scheduleType: 'weekly', weekdays: [] }, 'weekdays'],
  [{ scheduleType: 'cycle', cycleOnDays: 21, cycleOffDays: 0 }, 'cycleOffDays'],
  [{ endDate: '2027-01-03' }, 'endDate'],
])('%j is refused at %s', (fields, path) => {
  expect(
    medicationSchema.safeParse(medicationInput(fields)).error.issues.map((issue) => issue.path.join('.')),
  ).toEqual([path]);
});
