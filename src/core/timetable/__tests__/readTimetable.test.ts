import { MAX_SESSIONS, MAX_TEXT_LENGTH, readTimetable, type TimetableAnswers } from '..';

const read = (text: string, locale = 'en-GB', answers?: TimetableAnswers) =>
  readTimetable(text, { locale, today: '2027-01-07' }, answers);
const starts = (...args: Parameters<typeof read>) =>
  read(...args).sessions.map(({ date, time }) => `${date} ${time}`);

describe('weekdays written as numbers', () => {
  it.each([
    ['vi-VN', '2-4-6', [1, 3, 5]],
    ['vi-VN', 'Thứ 3-5-7', [2, 4, 6]],
    ['pt-BR', 'Escala 2-4-6', [1, 3, 5]],
    ['pt-PT', '2ª/4ª/6ª', [1, 3, 5]],
    ['zh-CN', '二四六', [2, 4, 6]],
    ['en-US', 'Lịch chạy thận: 2-4-6', [1, 3, 5]],
    ['vi-VN', '透析 二四六', [2, 4, 6]],
    ['en-US', 'TTS', [2, 4, 6]],
  ])('%s: %s', (locale, text, weekdays) => {
    expect(read(text, locale).weekdaysWithoutRange).toEqual(weekdays);
  });
});

describe('years', () => {
  it.each(['11 ม.ค. 2570', '๑๑/๐๑/๒๕๗๐', '令和9年1月11日', '民國116年1月11日', '116/01/11'])(
    '%s is in 2027',
    (date) => {
      expect(starts(`${date} 07:00`)).toEqual(['2027-01-11 07:00']);
    },
  );

  it('rolls over when none is printed', () => {
    expect(starts('30 Dec 07:00\n2 Jan 07:00')).toEqual(['2026-12-30 07:00', '2027-01-02 07:00']);
  });
});

describe('day and month order', () => {
  it('follows a printed weekday over the locale, and then cannot be swapped', () => {
    const text = 'Wed 03/02/2027 07:00';
    expect(read(text, 'en-US').orderAssumed).toBe(false);
    expect(starts(text, 'en-US', { swapDayMonth: true })).toEqual(['2027-02-03 07:00']);
  });

  it('follows another date that has only one reading', () => {
    expect(starts('03/02/2027 07:00\n15/02/2027 07:00', 'en-US')[0]).toBe('2027-02-03 07:00');
  });

  it('otherwise follows the locale, says so and swaps', () => {
    const text = '03/02/2027 07:00';
    expect(starts(text, 'en-GB')).toEqual(['2027-02-03 07:00']);
    expect(starts(text, 'en-US')).toEqual(['2027-03-02 07:00']);
    expect(read(text, 'en-US', { swapDayMonth: true })).toMatchObject({
      orderAssumed: true,
      sessions: [{ date: '2027-02-03' }],
    });
  });

  it('is not in doubt for a birth date alone', () => {
    expect(read('DOB 03/02/1950\n11 January 07:00').orderAssumed).toBe(false);
  });
});

describe('what is not a session', () => {
  it.each([
    'DOB 15/01/27',
    'Printed 08/01/2027 15:42',
    '6 January 2027',
    'Tel 01.13.27.10.15',
    '0113-555-0127',
    'Reception is open Mon-Fri 8am-6pm',
    'Dietitian: 14 January at 10:00',
    '14 January 10:00 Dietitian',
    '13 January 07:00 cancelled',
    'Potassium 5.1, albumin 3.9',
    '31/02/2027 07:00',
  ])('%s', (line) => {
    expect(starts(`${line}\n11 January 2027 07:00`)).toEqual(['2027-01-11 07:00']);
  });
});

describe('questions for the preview', () => {
  const range = { from: '2027-01-11', to: '2027-01-15' };

  it('asks for both a range and a time when only weekdays and a shift are printed', () => {
    const text = 'Mon/Wed/Fri, morning shift';
    const questions = { weekdaysWithoutRange: [1, 3, 5], lacksTime: true };
    expect(read(text)).toMatchObject({ ...questions, sessions: [] });
    expect(read(text, 'en-GB', { range, time: '06:30' })).toMatchObject(questions);
    expect(starts(text, 'en-GB', { range, time: '06:30' })).toEqual([
      '2027-01-11 06:30',
      '2027-01-13 06:30',
      '2027-01-15 06:30',
    ]);
  });

  it('offers a printed start', () => {
    expect(read('Tue and Sat at 13:00 from 12 January')).toMatchObject({
      sessions: [],
      weekdaysWithoutRange: [2, 6],
      suggestedStart: '2027-01-12',
      lacksTime: false,
    });
  });

  it('never lets an answer replace what is printed', () => {
    const text = 'Mondays at 7:00, Thursdays\n18 - 24 January 2027';
    expect(starts(text)).toEqual(['2027-01-18 07:00', '2027-01-21 null']);
    expect(starts(text, 'en-GB', { range, time: '13:00' })).toEqual(['2027-01-18 07:00', '2027-01-21 13:00']);
  });

  it('does not take its time from the date of the letter', () => {
    expect(starts('Renal unit, 6 January 2027 15:42\nMondays, 11 - 17 January')).toEqual(['2027-01-11 null']);
  });

  it('does not guess between shifts', () => {
    expect(starts('Shift 1: 06:00-10:00\nShift 2: 11:00-15:00\n11 and 13 January')).toEqual([
      '2027-01-11 null',
      '2027-01-13 null',
    ]);
  });

  it('gives each session its line and its printed type', () => {
    const lines = ['11 Jan 07:00-11:00 haemodialysis', '12 Jan 21:00-06:00 peritoneal'];
    expect(read(lines.join('\n')).sessions).toEqual([
      { date: '2027-01-11', time: '07:00', durationMin: 240, type: 'hemo', line: lines[0] },
      { date: '2027-01-12', time: '21:00', durationMin: 540, type: 'peritoneal', line: lines[1] },
    ]);
    expect(read('Dialysis 11 Jan 07:00').sessions).toMatchObject([{ type: null, durationMin: null }]);
  });
});

describe('limits', () => {
  it('keeps the first sessions and says that there were more', () => {
    const { sessions, truncated } = read('MWF 07:00', 'en-US', {
      range: { from: '2027-01-11', to: '2099-12-31' },
    });
    expect([sessions.length, sessions[0]?.date, truncated]).toEqual([MAX_SESSIONS, '2027-01-11', true]);
  });

  it('gives nothing for a range that ends before it starts', () => {
    expect(starts('MWF 07:00', 'en-US', { range: { from: '2027-02-11', to: '2027-01-11' } })).toEqual([]);
  });

  it('leaves out the whole line that crosses the length limit', () => {
    const text = `${'11 Jan 07:00\n'.padEnd(MAX_TEXT_LENGTH - 11, '\n')}13 Jan 7:00 pm`;
    expect(read(text)).toMatchObject({ truncated: true, sessions: [{ date: '2027-01-11' }] });
  });
});
