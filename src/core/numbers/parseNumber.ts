import { plainDigits } from './digits';

export type ParsedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asDecimal: number; asThousands: number }
  | { kind: 'invalid'; reason: 'notNumber' | 'notWhole' };

export interface NumberContext {
  /** BCP-47, with the region when known: Mexico and Spain use opposite marks. */
  locale: string;
  /** The field takes whole numbers only. */
  whole?: boolean;
}

const MAX_LENGTH = 24;
const NOT_NUMBER: ParsedNumber = { kind: 'invalid', reason: 'notNumber' };
const TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN = /^(\d*)(?:[.,٫](\d+))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '٬])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d+))?$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d?)$/;

const number = (value: number): ParsedNumber => ({ kind: 'number', value });
const decimal = (whole = '', fraction = ''): number => Number(`0${whole.replace(/\D/g, '')}.${fraction}0`);

const localeMarks = new Map<string, string[]>();

function marksOf(locale: string): { group?: string; point?: string } {
  const marks = localeMarks.get(locale) ?? [
    ...plainDigits(new Intl.NumberFormat(locale).format(1234567.5)).replace(/\d/g, ''),
  ];
  localeMarks.set(locale, marks);
  return { group: marks[0], point: marks.at(-1) };
}

function readTwoWays(text: string, mark: string, { locale, whole }: NumberContext): ParsedNumber {
  const asThousands = decimal(text);
  const asDecimal = asThousands / 1000;
  const { group, point } = marksOf(locale);
  const round = text.endsWith('00');
  if (whole || (mark === group && round)) return number(asThousands);
  if (mark === point && !round) return number(asDecimal);
  return { kind: 'ambiguous', asDecimal, asThousands };
}

function read(text: string, context: NumberContext): ParsedNumber {
  const mark = TWO_WAYS.exec(text)?.[1];
  if (mark) return readTwoWays(text, mark, context);
  const plain = PLAIN.exec(text);
  if (plain) return number(decimal(plain[1], plain[2]));
  const grouped = GROUPED.exec(text);
  if (grouped) return number(decimal(grouped[1], grouped[3]));
  // Only proper fractions: "120/80" is a blood pressure, not 1.5.
  const [, units, top, bottom] = FRACTION.exec(text) ?? [];
  return Number(top) < Number(bottom) ? number(decimal(units) + Number(top) / Number(bottom)) : NOT_NUMBER;
}

/** Reads a number as people type or print it, in any of the app's languages. */
export function parseNumber(typed: string, context: NumberContext): ParsedNumber {
  const text = plainDigits(typed)
    .trim()
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .replaceAll('،', ',')
    .replaceAll('。', '.');
  if (!text || text.length > MAX_LENGTH) return NOT_NUMBER;
  const parsed = read(text, context);
  if (parsed.kind === 'number' && context.whole && !Number.isInteger(parsed.value)) {
    return { kind: 'invalid', reason: 'notWhole' };
  }
  return parsed;
}
