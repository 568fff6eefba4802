import fc from 'fast-check';
import { dayNumber, lastDays } from '../../../core/time';
import { createFormat } from '../../../i18n/format';
import { middayOf } from '../axes';
import { calendarStrip } from '../calendarStrip';
import { datePlot } from '../datePlot';
import type { Series } from '../series';

const format = createFormat('en', { tags: ['en-US'], firstWeekday: 1, uses24Hours: null });
const range = { from: '2027-01-01', to: '2027-01-31' };
const size = { width: 326, height: 180 };

test('points lie as far apart as their dates, under their date’s label', () => {
  const { distance, labels } = datePlot(
    { range, include: [0, 1], series: [{ kind: 'line', ink: 'accent', points: [] }] },
    format,
  ).draw(size);
  const from = { x: labels.find(({ text }) => text === 'Jan 8')?.x ?? NaN, y: 0 };
  expect(distance(middayOf('2027-01-08'), from)).toBeCloseTo(0);
  expect(distance(middayOf('2027-01-18'), from)).toBeCloseTo(10 * distance(middayOf('2027-01-09'), from));
});

test('the axis of bars takes in zero and negative values, in round numbers', () => {
  const points = [-360, -120].map((value, index) => ({ day: middayOf(range.from) + index, value }));
  const { labels } = datePlot({ range, series: [{ kind: 'bars', ink: 'accent', points }] }, format).draw(
    size,
  );
  expect(labels.filter(({ leads }) => leads).map(({ text }) => Number(text))).toEqual([
    -400, -300, -200, -100, 0,
  ]);
});

test('a calendar puts a day in its weekday’s row and its week’s column', () => {
  const { distance, labels } = calendarStrip(range, [], format).draw(size);
  const [row, column] = ['Thu', 'Jan 11'].map((name) => labels.find(({ text }) => text === name));
  expect(distance(middayOf('2027-01-14'), { x: column?.x ?? NaN, y: row?.y ?? NaN })).toBe(0);
});

test('any number of points makes a handful of well-formed paths', () => {
  const kinds = fc.constantFrom<Series['kind']>('line', 'dots', 'bars', 'steps');
  const values = fc.array(fc.integer({ min: -2000, max: 8000 }), {
    minLength: 1,
    maxLength: 360,
    size: 'max',
  });
  fc.assert(
    fc.property(kinds, values, fc.constantFrom(0, 0.25), (kind, all, gap) => {
      const days = lastDays('2027-01-07', 90);
      const points = all.map((value, index) => ({ day: dayNumber(days.from) + index * gap, value }));
      const { shapes } = datePlot(
        { range: days, series: [{ kind, ink: 'accent', filled: true, points }] },
        format,
      ).draw(size);
      expect(shapes.length).toBeLessThanOrEqual(4);
      expect(shapes.map(({ path }) => path).join('')).not.toMatch(/NaN|Infinity/);
    }),
    {
      examples: [
        ['line', [5], 0],
        ['bars', [0], 0],
      ],
    },
  );
});
