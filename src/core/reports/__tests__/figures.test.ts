import { buildReport, exchangeDays, sessionDays, weeklyWellness } from '..';
import { daily, exchange, hemo, momentOn, reportOf } from './helpers';

describe('completion', () => {
  test('three completed and one missed is 75%, whatever was cancelled', () => {
    const { completion } = reportOf(daily({}, {}, {}, { status: 'missed' }, { status: 'cancelled' }));
    expect(completion).toMatchObject({ rate: 75, completed: 3, missed: 1 });
  });

  test('one in eight rounds up to 13%', () => {
    expect(reportOf(daily({}, ...Array(7).fill({ status: 'missed' }))).completion.rate).toBe(13);
  });

  test('a planned session is missed 24 hours after its end', () => {
    const planned = [hemo('2027-11-11 08:00', { status: 'planned' })];
    const on = (local: string) => buildReport(planned, { days: 30 }, momentOn(local)).completion;
    expect(on('2027-11-12 11:59')).toMatchObject({ rate: null, outcomes: { planned: 1 } });
    expect(on('2027-11-12 12:00')).toMatchObject({ rate: 0, missed: 1, outcomes: { notLogged: 1 } });
  });

  test('a missed exchange stands for its day in the calendar', () => {
    const { entries } = reportOf([
      exchange('2027-11-01 07:00', 2100),
      exchange('2027-11-01 12:00', null, { status: 'missed' }),
      exchange('2027-11-01 17:00', 2100),
    ]);
    expect(sessionDays(entries).map((day) => day.shown.outcome)).toEqual(['missed']);
  });
});

describe('blood pressure', () => {
  test('150→130 and 170→blank give 160, 130 and a change of −20', () => {
    const { pressure } = reportOf(
      daily({ bpPreSys: 150, bpPreDia: 90, bpPostSys: 130, bpPostDia: 80 }, { bpPreSys: 170, bpPreDia: 100 }),
    );
    expect(pressure).toMatchObject({
      before: { sys: { mean: 160, count: 2, min: 150, max: 170 }, dia: { mean: 95 } },
      after: { sys: { mean: 130, count: 1 } },
      sysChange: { mean: -20, count: 1 },
    });
  });

  test.each(['planned', 'missed', 'cancelled'] as const)(
    'a %s session’s reading is not counted',
    (status) => {
      expect(
        reportOf([hemo('2027-11-12', { status, bpPreSys: 199, bpPreDia: 99 })]).pressure.before,
      ).toBeNull();
    },
  );
});

describe('fluid', () => {
  const day = (date: string, drains: (number | null)[]) =>
    drains.map((drain, index) => exchange(`${date} 0${index}:00`, drain));

  test('2000, blank and 0 give a total of 2000 and a mean of 1000, apart from any exchange', () => {
    const report = reportOf([
      ...daily({ fluidRemovedMl: 2000 }, {}, { fluidRemovedMl: 0 }),
      ...day('2027-11-05', [1850]),
    ]);
    expect(report.hemo.fluid).toMatchObject({ total: 2000, mean: 1000, count: 2 });
    expect(report.peritoneal.fluid).toMatchObject({ total: -150, count: 1 });
  });

  test('fills of 2000 with drains of 1850, 2300, 2250 and 2200 make +600 a day', () => {
    expect(reportOf(day('2027-11-01', [1850, 2300, 2250, 2200])).peritoneal.fluidPerDay?.mean).toBe(600);
  });

  test('the daily mean leaves out a day with an unmeasured or planned exchange, but not a lapsed one', () => {
    const { peritoneal, entries } = reportOf([
      ...day('2027-11-01', [2900, null]),
      ...day('2027-11-02', [2300]),
      exchange('2027-11-02 20:00', null, { status: 'planned' }),
      exchange('2027-11-03', null, { status: 'missed' }),
      ...day('2027-11-12', [2800]),
      exchange('2027-11-12 20:00', null, { status: 'planned' }),
    ]);
    expect(peritoneal.fluidPerDay).toMatchObject({ mean: 300, count: 1 });
    expect(exchangeDays(entries).map(({ whole }) => whole)).toEqual([false, true, false]);
  });
});

describe('weight', () => {
  const gainAfter = (...earlier: ReturnType<typeof hemo>[]) =>
    reportOf([...earlier, hemo('2027-11-01', { weightPreKg: 72.5 })], { month: '2027-11' }).hemo.gainKg?.mean;
  const weighed = (date: string) => hemo(date, { weightPostKg: 70 });

  test('72.8→70.0 kg in 4 h is 10.0 mL/kg/h', () => {
    expect(reportOf(daily({ weightPreKg: 72.8, weightPostKg: 70 })).hemo.removalRate?.mean).toBe(10);
  });

  test('a gain reaches outside the period, past cancelled sessions and exchanges', () => {
    const between = [
      hemo('2027-10-29', { status: 'cancelled' }),
      exchange('2027-10-30', 2100, { weightPostKg: 60 }),
    ];
    expect(gainAfter(weighed('2027-10-27'), ...between)).toBe(2.5);
  });

  test('a gain reaches back seven days, even when the clocks add an hour, and not eight', () => {
    expect(gainAfter(weighed('2027-10-25'))).toBe(2.5);
    expect(gainAfter(weighed('2027-10-24'))).toBeUndefined();
  });

  test.each(['missed', 'planned', 'completed'] as const)(
    'there is no gain after an unweighed %s session',
    (status) => {
      expect(gainAfter(weighed('2027-10-27'), hemo('2027-10-29', { status }))).toBeUndefined();
    },
  );

  test('exactly 1 kg from the target counts on either side, though 64.1 − 63.1 < 1 in floating point', () => {
    const report = reportOf(
      daily(
        { weightPostKg: 64.1, targetWeightKg: 63.1 },
        { weightPostKg: 63.1, targetWeightKg: 64.1 },
        { weightPostKg: 64.09, targetWeightKg: 63.1 },
        { weightPostKg: 70 },
      ),
    );
    expect(report.hemo).toMatchObject({ aboveTarget: 1, belowTarget: 1, overTargetKg: { count: 3 } });
  });
});

describe('wellness', () => {
  const scored = (scores: number[]) => reportOf(daily(...scores.map((wellness) => ({ wellness }))));

  test.each([
    [[1, 1, 5, 5, 5], null],
    [[3, 3, 3, 3, 3, 4], 'steady'],
    [[3, 3, 3, 3, 3, 3, 4, 4], 'up'],
    [[4, 4, 3, 3, 3, 3, 3, 3], 'down'],
    [[2, 2, 2, 5, 2, 2, 2], 'steady'],
  ])('the trend of %j is %s', (scores, trend) => {
    expect(scored(scores).wellness.trend).toBe(trend);
  });

  test('scores are counted, and averaged by the local week', () => {
    const { wellness, entries } = scored([2, 2, 2, 2, 2, 2, 5, 4]);
    expect(wellness.spread).toEqual([0, 6, 0, 1, 1]);
    expect(weeklyWellness(entries, [7, 1, 2, 3, 4, 5, 6])).toEqual([
      { from: '2027-11-01', to: '2027-11-06', mean: 2 },
      { from: '2027-11-07', to: '2027-11-08', mean: 4.5 },
    ]);
  });
});

test.each([
  [[{ bpPostSys: 90, bpPostDia: 60 }], []],
  [[{ bpPostSys: 89, bpPostDia: 60 }], ['lowPressure']],
  [[{ weightPreKg: 52.6, weightPostKg: 50 }], []],
  [[{ weightPreKg: 52.61, weightPostKg: 50 }], ['fastRemoval']],
  [[{ weightPostKg: 70 }, { weightPreKg: 72.79 }], []],
  [[{ weightPostKg: 70 }, { weightPreKg: 72.8 }], ['largeGain']],
  [[{ status: 'planned' as const }], ['missed']],
])('%j leaves %j to discuss', (sessions, kinds) => {
  expect(reportOf(daily(...sessions)).findings.map(({ kind }) => kind)).toEqual(kinds);
});
