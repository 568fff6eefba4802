import fc from 'fast-check';
import { session } from '../../../../test/builders';
import { DAY, HOUR } from '../../time';
import { SESSION_STATUSES } from '../session';
import { changed, statusChoices } from '../status';

const NOW = 100 * DAY;
const ended = (fields = {}) => session({ id: 'a', scheduledStart: NOW - 5 * HOUR, ...fields });
const statusAfter = (before, changes, chosen = null) => changed(before, changes, chosen, NOW).status;

test('values from before a session do not complete it', () => {
  const values = { bpPreSys: 140, bpPreDia: 80, weightPreKg: 72, targetWeightKg: 70, fillMl: 2000 };
  expect(statusAfter(ended(), values)).toBe('planned');
});

test.each([
  { bpPostSys: 120, bpPostDia: 70 },
  { weightPostKg: 70 },
  { fluidRemovedMl: 0 },
  { wellness: 3 },
  { drainMl: 0 },
])('%j completes a planned, missed or cancelled session', (result) => {
  for (const status of SESSION_STATUSES) expect(statusAfter(ended({ status }), result)).toBe('completed');
});

test.each(['missed', 'cancelled'])('a %s session moved to the future is planned', (status) => {
  expect(statusAfter(ended({ status }), { scheduledStart: NOW + DAY })).toBe('planned');
});

test('a note leaves a cancelled session cancelled', () => {
  expect(statusAfter(ended({ status: 'cancelled', wellness: 2 }), { notes: 'Stopped' })).toBe('cancelled');
  expect(statusAfter(ended({ status: 'cancelled', scheduledStart: NOW + DAY }), { notes: 'Closed' })).toBe(
    'cancelled',
  );
});

test('"not logged" lasts until the person says how it went', () => {
  const lapsed = ended({ scheduledStart: NOW - 3 * DAY, status: 'missed', notLogged: true });
  expect(changed(lapsed, { notes: 'Ask the unit' }, null, NOW)).toMatchObject({
    status: 'missed',
    notLogged: true,
  });
  expect(changed(lapsed, {}, 'missed', NOW)).toMatchObject({
    status: 'missed',
    notLogged: false,
    updatedAt: NOW,
  });
  expect(changed(lapsed, { wellness: 4 }, null, NOW)).toMatchObject({
    status: 'completed',
    notLogged: false,
  });
});

test('each status on offer is the one saved, and the future is never completed or missed', () => {
  const status = fc.constantFrom(...SESSION_STATUSES);
  const start = fc.integer({ min: -72, max: 72 }).map((hours) => NOW + hours * HOUR);
  const any = fc.record({ status, scheduledStart: start, wellness: fc.constantFrom(null, 3) }).map(ended);
  fc.assert(
    fc.property(any, fc.option(status), (before, chosen) => {
      for (const choice of statusChoices(before, NOW)) expect(statusAfter(before, {}, choice)).toBe(choice);
      expect(['planned', 'cancelled']).toContain(statusAfter(before, { scheduledStart: NOW + 1 }, chosen));
    }),
  );
});
