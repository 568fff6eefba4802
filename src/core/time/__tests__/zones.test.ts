import fc from 'fast-check';
import { DateTime } from 'luxon';
import { MINUTE, dateAt, instantAt, isLocalDate, monthRange, timeAt } from '..';

test('a skipped time moves forward', () => {
  expect(timeAt(instantAt('2027-03-14', '02:30', 'America/New_York'), 'America/New_York')).toBe('03:30');
});

test('a repeated time happens the first time', () => {
  expect(instantAt('2027-11-07', '01:30', 'America/New_York')).toBe(Date.parse('2027-11-07T05:30Z'));
});

test('local dates and times agree with Luxon', () => {
  const zones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Africa/Cairo');
  fc.assert(
    fc.property(fc.integer({ min: 29_000_000, max: 31_000_000 }), zones, (minutes, zone) => {
      const at = minutes * MINUTE;
      expect(`${dateAt(at, zone)}T${timeAt(at, zone)}`).toBe(
        DateTime.fromMillis(at, { zone }).toISO().slice(0, 16),
      );
    }),
  );
});

test('only real days are dates', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '0001-01-01'].map(isLocalDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
