import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { MAX_SESSIONS, MAX_TEXT_LENGTH, readTimetable } from '..';
import { answer } from '../../../../dev/cases/timetable';
import { isClockTime, isLocalDate } from '../../time';

const load = (name: string) =>
  readFileSync(`test/documents/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const tuning = load('timetable');
const heldOut = load('timetable-held-out');

function shareRead(documents: typeof tuning, damage = (text: string) => text) {
  const read = documents.filter(({ input, expect: wanted }) =>
    isDeepStrictEqual(answer({ ...input, text: damage(input.text) }), wanted),
  );
  return read.length / documents.length;
}

describe('documents', () => {
  it.each(tuning)('$input.locale document $#', ({ input, expect: wanted }) => {
    expect(answer(input)).toEqual(wanted);
  });

  it('reads most held-out documents without a fault', () => {
    expect(shareRead(heldOut)).toBeGreaterThanOrEqual(0.9);
  });

  it.each([
    [
      'capitals without accents or tone marks',
      (text: string) =>
        text
          .normalize('NFD')
          .replace(/[\u0300-\u036f\u0e47-\u0e4c]/g, '')
          .toUpperCase(),
    ],
    ['spaces between letters', (text: string) => text.replace(/[ก-๎ぁ-힣](?=[ก-๎ぁ-힣])/g, '$& ')],
    ['table bars and direction marks', (text: string) => text.replace(/^.+$/gm, '| \u200f$&\u200e |')],
  ])('reads a third of them with %s', (_name, damage) => {
    const sample = tuning.filter((_, index) => index % 3 === 0);
    expect(shareRead(sample, damage)).toBeGreaterThanOrEqual(0.98);
  });
});

describe('any text', () => {
  function expectSound(text: string, locale = 'en-US') {
    const { sessions } = readTimetable(text, { locale, today: '2027-01-07' });
    const starts = sessions.map(({ date, time }) => `${date} ${time}`);
    const unsound = sessions.filter(
      ({ date, time, durationMin }) =>
        !isLocalDate(date) || !isClockTime(time ?? '00:00') || !isDuration(durationMin ?? 1),
    );
    expect(unsound).toEqual([]);
    expect(starts).toEqual([...new Set(starts)].sort().slice(0, MAX_SESSIONS));
  }
  const isDuration = (minutes: number) => Number.isInteger(minutes) && minutes >= 1 && minutes <= 1440;

  it('gives sound sessions for random characters', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => expectSound(text)));
  });

  it('gives sound sessions for shuffled pieces of documents', () => {
    const shuffled = fc
      .constantFrom(...tuning)
      .chain(({ input }) =>
        fc.tuple(
          fc.array(fc.constantFrom(...input.text.match(/\d+|\p{L}+|[^]/gu)), { size: 'medium' }),
          fc.constant(input.locale),
        ),
      );
    fc.assert(
      fc.property(shuffled, ([pieces, locale]) => expectSound(pieces.join(''), locale)),
      { numRuns: 300 },
    );
  });

  it.each([
    '1',
    '1,',
    '1/2 ',
    '月',
    'ก',
    '(',
    '1 to\n',
    '7:00\n1/2\n',
    'cancelled 1/2 ',
    '1/1/27-31/12/28 MWF 7:00\n',
  ])('gets through %j repeated up to the limit and far past it', (piece) => {
    expectSound(piece.repeat(MAX_TEXT_LENGTH / piece.length));
    expectSound(piece.repeat(1_000_000));
  });
});
