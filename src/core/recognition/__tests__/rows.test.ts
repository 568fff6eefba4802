import fc from 'fast-check';
import { rowsOf } from '..';
import { readTimetable } from '../../timetable';
import { frame, tableFrames } from './frames';

const TABLE = [
  ['Day', 'Date', 'Start', 'Chair'],
  ['Monday', '11/01/2027', '07:30', '4'],
  ['Wednesday', '13/01/2027', '13:00', '2'],
  ['Friday', '15/01/2027', '18:15', '7'],
];

test('a table comes back row by row, at any turn and seen from one side', () => {
  const turn = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
  const lean = fc.double({ min: -0.0003, max: 0.0003, noNaN: true });
  fc.assert(
    fc.property(turn, lean, (angle, depth) => {
      const move = ({ x, y }) => ({
        x: (x * Math.cos(angle) - y * Math.sin(angle)) / (1 + depth * x),
        y: (x * Math.sin(angle) + y * Math.cos(angle)) / (1 + depth * x),
      });
      expect(rowsOf(tableFrames(TABLE, move))).toEqual(TABLE.map((cells) => cells.join('  ')));
    }),
  );
});

test('frames that nearly touch are one cell, and close lines stay apart', () => {
  const frames = [frame('twice daily', 0, 25), frame('500 mg', 128, 1), frame('Metformin', 0, 0)];
  expect(rowsOf(frames)).toEqual(['Metformin 500 mg', 'twice daily']);
});

test('the empty cells of a weekday grid keep each time under its day', () => {
  const grid = [
    ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    ['', '07:00', '', '13:00', '', '07:00'],
  ];
  const { sessions } = readTimetable(
    rowsOf(tableFrames(grid)).join('\n'),
    { locale: 'en-GB', today: '2027-01-07' },
    { range: { from: '2027-01-11', to: '2027-01-17' } },
  );
  expect(sessions.map(({ date, time }) => `${date} ${time}`)).toEqual([
    '2027-01-12 07:00',
    '2027-01-14 13:00',
    '2027-01-16 07:00',
  ]);
});

test('whatever the frames, each text comes back exactly once', () => {
  const point = fc.record({ x: fc.integer({ min: 0, max: 900 }), y: fc.integer({ min: 0, max: 120 }) });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 40, size: 'max' }), (places) => {
      const frames = places.map(({ x, y }, index) => frame(`w${index}`, x, y));
      const found = rowsOf(frames).join(' ').match(/w\d+/g) ?? [];
      expect(found.sort()).toEqual(frames.map(({ text }) => text).sort());
    }),
  );
});
