import { session } from '../../../../test/builders';
import { DAY, HOUR } from '../../time';
import { listEntries } from '../days';
import { doubtsAbout, litresMeant, pressuresToReport, weightLostMl } from '../readings';
import { ZONE, at } from './drafts';

const one = (fields) => session({ id: 'a', scheduledStart: 0, ...fields });

test.each([
  ['2.5', 'en-US', 2500],
  ['2,5', 'de-DE', 2500],
  ['0.35', 'en-US', 350],
  ['٢٫٥', 'ar-EG', 2500],
  ['2.500', 'de-DE', null],
  ['2500', 'en-US', null],
  ['250.5', 'en-US', null],
  ['', 'en-US', null],
])('"%s" in the mL field in %s suggests %s', (text, locale, ml) => {
  expect(litresMeant(text, 'fluidRemovedMl', locale)).toBe(ml);
});

test('the weight lost is offered only when it is a possible fluid figure', () => {
  expect(weightLostMl(72.8, 70)).toBe(2800);
  expect([weightLostMl(70, 70.4), weightLostMl(80, 70), weightLostMl(null, 70)]).toEqual([null, null, null]);
});

test.each([
  [{ weightPreKg: 72.8, weightPostKg: 70, fluidRemovedMl: 2800 }, 70, []],
  [{ weightPreKg: 70, weightPostKg: 70.1 }, 70, ['weightRose']],
  [{ weightPreKg: 65.4 }, 60.4, []],
  [{ weightPreKg: 65.41 }, 60.4, ['weightJumped']],
  [{ weightPostKg: 64 }, 70, ['weightJumped']],
  [{ weightPreKg: 72, weightPostKg: 60 }, null, ['weightJumped']],
  [{ fluidRemovedMl: 3 }, null, ['litres']],
  [{ fluidRemovedMl: 0 }, null, []],
  [{ durationMin: 4 }, null, ['hours']],
])('%j after a weight of %s raises %j', (fields, lastKg, kinds) => {
  expect(doubtsAbout(one(fields), null, lastKg).map(({ kind }) => kind)).toEqual(kinds);
  expect(doubtsAbout(one(fields), one(fields), lastKg)).toEqual([]);
});

test.each([
  [180, 90, true],
  [179, 119, false],
  [160, 120, true],
  [89, 50, true],
  [90, 50, false],
])('%d/%d just taken is one to report: %s', (systolic, diastolic, reported) => {
  const taken = one({ bpPostSys: systolic, bpPostDia: diastolic });
  expect(pressuresToReport(taken, null, 4 * HOUR)).toEqual(reported ? [{ systolic, diastolic }] : []);
  expect(pressuresToReport(taken, taken, 4 * HOUR)).toEqual([]);
  expect(pressuresToReport(taken, null, 3 * DAY)).toEqual([]);
});

test('exchanges group by local day, and the total counts the completed ones that were measured', () => {
  const exchange = (local, drainMl, status = 'completed') =>
    session({ id: local, type: 'peritoneal', scheduledStart: at(local), fillMl: 2000, drainMl, status });
  const entries = listEntries(
    [
      exchange('2027-01-04 07:00', 1850),
      exchange('2027-01-04 12:00', 2300),
      exchange('2027-01-04 17:00', 2250),
      exchange('2027-01-04 23:30', 2200),
      exchange('2027-01-05 07:00', 1850),
      exchange('2027-01-05 12:00', 2500, 'cancelled'),
      one({ scheduledStart: at('2027-01-05 14:00'), fluidRemovedMl: 2000 }),
      exchange('2027-01-06 07:00', null),
    ],
    ZONE,
  );
  expect(entries).toMatchObject([{ totalMl: 600 }, { totalMl: -150 }, { kind: 'hemo' }, { totalMl: null }]);
});
