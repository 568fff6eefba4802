import { timelineScale } from '../timelineScale';

const axisFor = (entry) => timelineScale([{ full: null, ...entry }]).ticks.map(({ months }) => months);

test('the axis is the shortest that holds every range', () => {
  expect(axisFor({ weekTo: 26 })).toEqual([0, 2, 4, 6]);
  expect(axisFor({ weekTo: 52 })).toEqual([0, 3, 6, 9, 12]);
  expect(axisFor({ weekTo: 13, full: { weekFrom: 156, weekTo: null } })).toEqual([0, 3, 6, 12, 24, 60]);
});

test('a range ends on its tick, and "over five years" has room to show', () => {
  const { ticks, place } = timelineScale([{ weekTo: 52, full: { weekFrom: 260, weekTo: null } }]);
  [0, 13, 26, 52, 104, 260].forEach((week, index) => expect(place(week)).toBeCloseTo(ticks[index].at));
  expect(place(260)).toBeLessThan(95);
});
