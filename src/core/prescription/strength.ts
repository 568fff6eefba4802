import type { StrengthUnit } from '../medications/medication';
import { DAY_HOURS, is, skip, type Token } from './tokens';

/** A printed strength: tokens `from` up to, but not including, `to`. */
export interface Strength {
  from: number;
  to: number;
  /** Null for a combination, a range, a percentage or a number that can be read two ways. */
  value: { amount: number; unit: StrengthUnit } | null;
  /** Just a number and its unit. */
  isPlain: boolean;
  /** Per litre, decilitre or kilogram. */
  isLabValue: boolean;
}

const MOST_INGREDIENTS = 4;

const isUnit = (token?: Token): boolean => is(token, 'unit', 'otherUnit');

/** The end of "5 mg", "160/800 mg" or "50 mg + 12.5 mg". */
function endOfAmounts(tokens: Token[], from: number): number | null {
  let end: number | null = null;
  let index = from;
  for (let count = 0; count < MOST_INGREDIENTS && is(tokens[index], 'number'); count += 1) {
    index += 1;
    if (isUnit(tokens[index])) end = index += 1;
    const isRange =
      is(tokens[index], 'dash') && end === null && tokens[index]?.start === tokens[index - 1]?.end;
    if (!is(tokens[index], 'slash', 'plus') && !isRange) break;
    index += 1;
  }
  return end;
}

/** The end of "/mL", "/5 mL", "/24 h" or "/tablet". "/day" and "/8 h" are directions, and stay. */
function endOfDivisor(tokens: Token[], from: number): number {
  if (!is(tokens[from], 'slash')) return from;
  const index = skip(tokens, from + 1, 'number');
  const divisor = tokens[index];
  const count = index > from + 1 ? tokens[from + 1]?.value : 1;
  const isPatch = (): boolean =>
    tokens.some(({ form, key }) => form === 'patch' || key.startsWith('transderm'));
  const isRelease =
    divisor?.scale === 'hour' ? count === 1 || count === DAY_HOURS : divisor?.scale === 'day' && isPatch();
  return isRelease || is(divisor, 'form', 'labUnit', 'unit', 'strengthLabel', 'pack') ? index + 1 : from;
}

/** Chinese labels put the volume first: "2ml:250mg". */
function startsWithVolume(tokens: Token[], from: number): boolean {
  return is(tokens[from], 'number') && tokens[from + 1]?.doseUnit === 'mL' && is(tokens[from + 2], 'colon');
}

export function strengthAt(tokens: Token[], start: number): Strength | null {
  const from = startsWithVolume(tokens, start) ? start + 3 : start;
  const amountsEnd = endOfAmounts(tokens, from);
  if (amountsEnd === null) return null;
  const to = endOfDivisor(tokens, amountsEnd);
  const [number, printedUnit] = tokens.slice(from, from + 2);
  const amount = Number((Number(number?.value) * Number(printedUnit?.value)).toPrecision(12));
  const unit = amountsEnd === from + 2 && !number?.key.includes('/') ? printedUnit?.unit : undefined;
  const value = unit && amount > 0 ? { amount, unit } : null;
  return {
    from: start,
    to,
    value,
    isPlain: value !== null && from === start && to === amountsEnd,
    isLabValue: is(tokens[to - 1], 'labUnit'),
  };
}

export function strengthsIn(tokens: Token[]): Strength[] {
  const strengths: Strength[] = [];
  for (let index = 0; index < tokens.length;) {
    const strength = strengthAt(tokens, index);
    if (strength) strengths.push(strength);
    index = strength?.to ?? index + 1;
  }
  return strengths;
}
