import fc from 'fast-check';
import { parseNumber, percentOf } from '..';

const read = (text, locale = 'en', whole = false) => {
  const parsed = parseNumber(text, { locale, whole });
  return parsed.kind === 'number' ? parsed.value : parsed.kind;
};

test.each(['0,5', '0.5', '.5', '1/2', '½', '٠٫٥', '๐.๕', '０．５', ' 0.50 '])(
  '"%s" is a half everywhere',
  (text) => {
    for (const locale of ['en', 'vi', 'de', 'ar-EG', 'th']) expect(read(text, locale)).toBe(0.5);
  },
);

test.each([
  ['3.125', 'en', 3.125],
  ['3.125', 'vi', 'ambiguous'],
  ['4,000', 'en', 4000],
  ['4.000', 'en', 'ambiguous'],
  ['4,000', 'es-MX', 4000],
  ['4,000', 'es-ES', 'ambiguous'],
  ['4.000', 'es-ES', 4000],
  ['0.125', 'de', 0.125],
  ['1.234,5', 'en', 1234.5],
  ['1\u202f200', 'fr', 1200],
  ['٤٬٠٠٠', 'ar', 4000],
  ['1½', 'en', 1.5],
])('"%s" in %s is %s', (text, locale, expected) => {
  expect(read(text, locale)).toBe(expected);
});

test('a whole-number field reads thousands and refuses fractions', () => {
  expect(read('2.500', 'en', true)).toBe(2500);
  expect(parseNumber('2.5', { locale: 'en', whole: true })).toEqual({ kind: 'invalid', reason: 'notWhole' });
});

test.each(['', '1x', '-1', '1e3', '1.2.3', '1/0', '120/80', '1 2', '.', '1,234,5'])(
  '"%s" is refused',
  (text) => {
    expect(read(text)).toBe('invalid');
  },
);

test('a number printed for a locale is never read as another number', () => {
  const locales = fc.constantFrom('en', 'vi', 'fr', 'de-CH', 'es-MX', 'ar-EG', 'id', 'pt-BR');
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom(1, 10, 100, 1000), locales, (digits, scale, locale) => {
      const value = digits / scale;
      expect([value, 'ambiguous']).toContain(read(value.toLocaleString(locale), locale));
    }),
  );
});

test('percentages round half up exactly', () => {
  expect([percentOf(23, 40), percentOf(3, 4), percentOf(0, 0)]).toEqual([58, 75, null]);
});
