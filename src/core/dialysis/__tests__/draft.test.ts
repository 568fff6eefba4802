import fc from 'fast-check';
import { session } from '../../../../test/builders';
import { HOUR, addDays, dateAt, datesIn, timeAt, timeOfMinutes, weekdayOf } from '../../time';
import { draftSchema, editedSession } from '../draft';
import { repeatStarts } from '../repeat';
import { DAILY, ZONE, at, draft, moment, repeat } from './drafts';

const NOON = moment('2027-01-04 12:00');
const problems = (fields) =>
  draftSchema(null, NOON)
    .safeParse(draft(fields))
    .error?.issues.map(({ path, params }) => `${path.join('.')}: ${params?.key.split('.').at(-1)}`) ?? [];

describe('ranges', () => {
  test('every measurement is optional', () => expect(problems({})).toEqual([]));

  test.each([
    ['bpPreSys', 60, 260, { bpPreDia: 40 }],
    ['bpPreDia', 30, 160, { bpPreSys: 200 }],
    ['bpPostSys', 60, 260, { bpPostDia: 40 }],
    ['bpPostDia', 30, 160, { bpPostSys: 200 }],
    ['weightPreKg', 20, 300, {}],
    ['weightPostKg', 20, 300, {}],
    ['targetWeightKg', 20, 300, {}],
    ['fluidRemovedMl', 0, 8000, {}],
    ['fillMl', 0, 30_000, {}],
    ['drainMl', 0, 30_000, {}],
    ['wellness', 1, 5, {}],
    ['durationMin', 1, 1440, {}],
  ])('%s takes %d to %d', (field, min, max, rest) => {
    for (const value of [min, max]) expect(problems({ ...rest, [field]: value })).toEqual([]);
    for (const value of [min - 1, max + 1])
      expect(problems({ ...rest, [field]: value })).toEqual([`${field}: range`]);
  });

  test.each([
    [{ bpPreSys: 120 }, 'bpPreDia: bothNumbers'],
    [{ bpPostDia: 80 }, 'bpPostSys: bothNumbers'],
    [{ bpPreSys: 80, bpPreDia: 80 }, 'bpPreSys: systolicAbove'],
    [{ weightPreKg: 70.125 }, 'weightPreKg: twoDecimals'],
    [{ time: '12:01', fluidRemovedMl: 0 }, 'fluidRemovedMl: future'],
    [{ time: '12:01', chosenStatus: 'completed' }, 'chosenStatus: future'],
    [repeat([], '2027-02-01'), 'repeat.weekdays: noWeekday'],
    [repeat([1], '2027-01-03'), 'repeat.until: endBeforeStart'],
    [repeat([5], '2027-01-06'), 'repeat.until: noDays'],
    [repeat([1], '2099-12-31'), 'repeat.until: tooFar'],
    [repeat([1], '2027-02-01', ['07:30']), 'repeat.moreTimes.0: repeatedTime'],
  ])('%j is refused', (fields, problem) => expect(problems(fields)).toEqual([problem]));

  test('a future session takes values from before it', () => {
    expect(problems({ time: '13:00', bpPreSys: 140, bpPreDia: 85, weightPreKg: 72 })).toEqual([]);
  });

  test('every weight with two decimals is taken', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 30_000 }), (hundredths) => {
        expect(problems({ weightPreKg: hundredths / 100 })).toEqual([]);
      }),
    );
  });
});

describe('starts', () => {
  test('a repeat keeps its clock time when the clocks change', () => {
    const [saturday, sunday] = repeatStarts(
      draft({ date: '2027-03-13', ...repeat(DAILY, '2027-03-14') }),
      ZONE,
    );
    expect(timeAt(sunday, ZONE)).toBe('07:30');
    expect(sunday - saturday).toBe(23 * HOUR);
  });

  test('a skipped time that lands on another is one session', () => {
    const timing = draft({ date: '2027-03-14', time: '02:30', ...repeat(DAILY, '2027-03-14', ['03:30']) });
    expect(repeatStarts(timing, ZONE)).toHaveLength(1);
  });

  test('an edit leaves a start in the repeated hour where it is', () => {
    const saved = session({ id: 'a', scheduledStart: at('2026-11-01 01:30') + HOUR });
    const edited = editedSession(saved, draft({ date: '2026-11-01', time: '01:30' }), NOON);
    expect(edited.scheduledStart).toBe(saved.scheduledStart);
  });

  test('a repeat is exactly its times on its weekdays, in any zone', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(ZONE, 'Europe/Paris', 'Australia/Lord_Howe', 'Asia/Kathmandu'),
        fc.nat(365),
        fc.nat(60),
        fc.subarray(DAILY),
        fc.uniqueArray(fc.integer({ min: 180, max: 1439 }).map(timeOfMinutes), {
          minLength: 1,
          maxLength: 4,
        }),
        (zone, offset, days, weekdays, [time, ...moreTimes]) => {
          const date = addDays('2027-01-01', offset);
          const until = addDays(date, days);
          const starts = repeatStarts({ date, time, ...repeat(weekdays, until, moreTimes) }, zone);
          expect(starts.map((start) => `${dateAt(start, zone)} ${timeAt(start, zone)}`)).toEqual(
            datesIn({ from: date, to: until })
              .filter((day) => weekdays.includes(weekdayOf(day)))
              .flatMap((day) => [time, ...moreTimes].sort().map((clock) => `${day} ${clock}`)),
          );
        },
      ),
    );
  });
});
