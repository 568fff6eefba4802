import { plainDigits } from '../core/numbers';
import { makeDate, timeOfMinutes, type ClockTime, type LocalDate } from '../core/time';
import type { Format } from './format';

const BUDDHIST_ERA = 543;

const digitGroups = (text: string): string[] => plainDigits(text).match(/\d+/g) ?? [];

/** A date as a field holds it, in the locale's order and era. */
export function typedDate(date: LocalDate | null, format: Format): string {
  return date === null ? '' : format.date(date, 'numeric').replace(/[\u200e\u200f]/g, '');
}

function fullYear(typed: string, buddhist: boolean): number {
  const year = Number(typed);
  if (typed.length === 2) return year + (buddhist ? 2500 - BUDDHIST_ERA : 2000);
  return year > 2400 ? year - BUDDHIST_ERA : year;
}

/** Reads a date in the order that `typedDate` shows, or year first. */
export function readDate(text: string, format: Format): LocalDate | null {
  const sample = digitGroups(format.date('2033-11-22', 'numeric'));
  const parts = digitGroups(text);
  if (parts.length !== 3 || /[^\d\s./\-年月日년월일]/.test(plainDigits(text))) return null;

  const order = parts[0]?.length === 4 ? ['2033', '11', '22'] : sample;
  const year = parts[order.findIndex((part) => part.length === 4)] ?? '';
  return makeDate(
    fullYear(year, !sample.includes('2033')),
    Number(parts[order.indexOf('11')]),
    Number(parts[order.indexOf('22')]),
  );
}

const lettersOf = (text: string): string =>
  plainDigits(text)
    .toLowerCase()
    .replace(/[\d\s:.,]/g, '');
const HOUR_WORDS = /^(|h|g|uhr|giờ|น|時|時分|点|点分|시|시분)$/;

export function uses24Hours(format: Format): boolean {
  return digitGroups(format.time('21:00'))[0] === '21';
}

/** Reads "20:30", "20h30", "2030", "8.30 pm" and whatever `format.time` prints. */
export function readTime(text: string, format: Format): ClockTime | null {
  const [, hours, minutes = '00'] = /^(\d{1,2}?) ?([0-5]\d)?$/.exec(digitGroups(text).join(' ')) ?? [];
  if (!hours) return null;

  const word = lettersOf(text);
  let hour = Number(hours);
  if (!HOUR_WORDS.test(word)) {
    const morning = ['a', 'am', lettersOf(format.time('09:00'))].includes(word);
    const evening = ['p', 'pm', lettersOf(format.time('15:00'))].includes(word);
    if (morning === evening || (morning && hour > 12)) return null;
    if (hour <= 12) hour = (hour % 12) + (evening ? 12 : 0);
  }
  return hour < 24 ? timeOfMinutes(hour * 60 + Number(minutes)) : null;
}
