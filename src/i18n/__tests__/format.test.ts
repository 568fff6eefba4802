import fc from 'fast-check';
import { languageOf } from '../../core/languages';
import { parseNumber } from '../../core/numbers';
import { addDays, timeOfMinutes } from '../../core/time';
import { createFormat } from '../format';
import { readDate, readTime, typedDate } from '../typedDates';

const formatFor = (tag, uses24Hours = null) =>
  createFormat(languageOf(tag), { tags: [tag], firstWeekday: null, uses24Hours });
const TAGS =
  'vi-VN en-US en-GB en-CA es-ES es-MX fr-FR fr-CA de-DE pt-BR pt-PT zh-CN zh-TW ja-JP ko-KR id-ID ar-EG ar-SA ar-MA th-TH'.split(
    ' ',
  );

test.each(TAGS)('in %s a date, time or number reads back as it is shown', (tag) => {
  const formats = fc.constantFrom(formatFor(tag), formatFor(tag, true), formatFor(tag, false));
  fc.assert(
    fc.property(formats, fc.nat(20_000), fc.nat(1439), (format, days, minutes) => {
      const date = addDays('2000-01-01', days);
      const time = timeOfMinutes(minutes);
      expect(readDate(typedDate(date, format), format)).toBe(date);
      expect(readTime(format.time(time), format)).toBe(time);
      expect(parseNumber(format.typedNumber(days / 1000), format)).toEqual({
        kind: 'number',
        value: days / 1000,
      });
    }),
  );
});

test.each([
  ['en-US', '2/3/2027', '2027-02-03'],
  ['en-GB', '2/3/27', '2027-03-02'],
  ['de-DE', '2027-02-03', '2027-02-03'],
  ['th-TH', '7/1/2570', '2027-01-07'],
  ['th-TH', '7/1/70', '2027-01-07'],
  ['th-TH', '7/1/2027', '2027-01-07'],
  ['ja-JP', '2027年1月7日', '2027-01-07'],
  ['en-US', '31/12/2027', null],
  ['en-GB', '29/2/2027', null],
  ['en-GB', 'soon', null],
])('in %s the date "%s" is %s', (tag, text, date) => {
  expect(readDate(text, formatFor(tag))).toBe(date);
});

test.each([
  ['8', '08:00'],
  ['20', '20:00'],
  ['8,30', '08:30'],
  ['830', '08:30'],
  ['2030', '20:30'],
  ['20h30', '20:30'],
  ['8.30 p.m.', '20:30'],
  ['12am', '00:00'],
  ['12:15 PM', '12:15'],
  ['24:00', null],
  ['8:60', null],
  ['8:5', null],
  ['20:00 am', null],
  ['8 tonight', null],
])('the time "%s" is %s', (text, time) => {
  expect(readTime(text, formatFor('en-US'))).toBe(time);
});

test('the week starts on the region’s first day', () => {
  expect(['en-US', 'en-GB', 'ar-EG', 'vi-VN'].map((tag) => formatFor(tag).week[0])).toEqual([7, 1, 6, 1]);
});

test('halves round away from zero, and an amount is never rounded', () => {
  const { number } = formatFor('en-US');
  expect([number(132.5, 0), number(1.005, 2), number(-0.04, 1), number(0.125)]).toEqual([
    '133',
    '1.01',
    '0.0',
    '0.125',
  ]);
});

test.each([
  [1 / 3, '1/3'],
  [89 / 3, '29\u00a02/3'],
  [0.333333, '0.333333'],
])('the amount %d is formatted as %s', (value, expected) => {
  expect(formatFor('en-US').number(value)).toBe(expected);
});

test.each(TAGS)('in %s a field value with thirds parses to the same number', (tag) => {
  const format = formatFor(tag);
  const value = 29 + 2 / 3;
  expect(parseNumber(format.typedNumber(value), format)).toEqual({ kind: 'number', value });
});
