import { answersSchema, objectionTo, previewOf, questionsOf } from '..';
import { momentAt } from '../../time';

const moment = momentAt(Date.parse('2027-01-07T10:00Z'), 'Europe/London');
const ANSWERS = { from: null, to: null, time: null, type: 'hemo', durationMin: 240, swapDayMonth: false };
const questionsFor = (text) => questionsOf({ text, doubtful: [] }, { locale: 'en-GB', today: moment.today });
const rowsFor = (text, answers = {}, doubtful = []) =>
  previewOf({ text, doubtful }, { ...ANSWERS, ...answers }, 'en-GB', moment).rows;

test('past, existing and doubtful sessions have a reason to start unticked', () => {
  const lines = ['7 Jan 2027 08:00', '9 Jan 2027 08:00', '12 Jan 2027 08:00', '14 Jan 2027 08:00'];
  const rows = rowsFor(`Hemodialysis\n${lines.join('\n')}`, {}, [lines[2]]);
  const anHourLater = {
    type: 'hemo',
    status: 'planned',
    scheduledStart: Date.parse('2027-01-09T09:00Z'),
    durationMin: 240,
  };
  expect(rows.map((row) => objectionTo(row, [anHourLater], moment))).toEqual([
    'past',
    'exists',
    'doubtful',
    null,
  ]);
});

test('a printed type and length come before the answers', () => {
  const [row] = rowsFor('Hemodialysis\n9 Jan 2027 08:00-11:30', { type: 'peritoneal', durationMin: 30 });
  expect(row.slot).toMatchObject({ type: 'hemo', durationMin: 210 });
});

test('a row keeps its key, and so its tick, while the time is typed', () => {
  const keys = (time) => rowsFor('Dialysis on 9 Jan 2027 and 12 Jan 2027', { time }).map(({ key }) => key);
  expect(new Set(keys(null)).size).toBe(2);
  expect(keys('07:00')).toEqual(keys(null));
});

test('a weekday pattern needs a time and a range that runs forward', () => {
  const schema = answersSchema(questionsFor('Dialysis Mon/Wed/Fri'));
  const refused = (answers) =>
    schema.safeParse({ ...ANSWERS, ...answers }).error?.issues.map(({ path }) => path[0]);
  expect(refused({})).toEqual(['from', 'to', 'time']);
  expect(refused({ from: '2027-02-01', to: '2027-01-31', time: '07:00' })).toEqual(['to']);
  expect(refused({ from: '2027-02-01', to: '2027-02-01', time: '07:00' })).toBeUndefined();
});

test('a page without dates or weekdays is no schedule', () => {
  expect(questionsFor('Please bring your insurance card.')).toBeNull();
});
