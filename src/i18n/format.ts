import type { Language } from '../core/languages';
import { range } from '../core/lists';
import { exact, rounded } from '../core/numbers';
import { addDays, type ClockTime, type LocalDate, type Month } from '../core/time';
import { firstWeekdayIn, regionFor, type DeviceLocale } from './locale';

const DATE_STYLES = {
  /** 01/07/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** Jan 7 */
  short: { day: 'numeric', month: 'short' },
  /** Jan 7, 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu, Jan 7 */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday, January 7 */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday, January 7, 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Format {
  /** Language and region, such as "en-GB". */
  locale: string;
  /** ISO weekdays in the order of the local week. */
  week: number[];
  /** Unrounded, with thirds as fractions, unless `digits` fixes the decimal places. */
  number(value: number, digits?: number): string;
  /** As a field holds it: the local decimal mark and no grouping. Null is empty. */
  typedNumber(value: number | null): string;
  signed(value: number, digits?: number): string;
  /** 75 is "75%" and null is "—". */
  percent(value: number | null): string;
  pressure(systolic: number, diastolic: number): string;
  date(date: LocalDate, style?: keyof typeof DATE_STYLES): string;
  dayOfMonth(date: LocalDate): string;
  month(month: Month, style?: 'long' | 'short'): string;
  weekday(isoWeekday: number, style?: 'long' | 'short' | 'narrow'): string;
  time(time: ClockTime): string;
  list(items: readonly string[]): string;
}

export const NO_VALUE = '—';

const A_SUNDAY = '2023-12-31';
const LIST_MARKS: Partial<Record<Language, string>> = { zh: '、', ja: '、', ar: '، ' };

/** Keeps a text's own direction inside Arabic. One that begins with an isolated part is an Arabic phrase. */
export function isolated(text: string): string {
  return `${/^[\u2066-\u2068]/.test(text) ? '\u2067' : '\u2068'}${text}\u2069`;
}

/** Building an Intl formatter is slow, so each is built once. */
function cached<Options, Formatter>(build: (options: Options) => Formatter): (options: Options) => Formatter {
  const built = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = built.get(key) ?? build(options);
    built.set(key, formatter);
    return formatter;
  };
}

/** Thirds have no finite decimal form, so they are formatted as fractions: "1/3", "29 2/3". */
function formatUnrounded(value: number, formatter: Intl.NumberFormat): string {
  const integerPart = Math.trunc(value);
  const numerator = exact((value - integerPart) * 3);
  if (numerator !== 1 && numerator !== 2) return formatter.format(value);
  const fraction = `${formatter.format(numerator)}/${formatter.format(3)}`;
  return integerPart === 0 ? fraction : `${formatter.format(integerPart)}\u00a0${fraction}`;
}

export function createFormat(language: Language, device: DeviceLocale): Format {
  const region = regionFor(language, device);
  const locale = `${language}-${region}`;
  const calendar = language === 'th' ? 'buddhist' : 'gregory';
  const firstWeekday = device.firstWeekday ?? firstWeekdayIn(region);
  const hourCycle = device.uses24Hours === null ? undefined : device.uses24Hours ? 'h23' : 'h12';

  const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  // Dates arrive as wall-clock values, so they are printed in UTC and no zone name reaches Intl.
  const dates = cached(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-${calendar}`, { ...options, timeZone: 'UTC' }),
  );
  const number = (value: number, digits?: number): string =>
    digits === undefined
      ? formatUnrounded(value, numbers({ maximumFractionDigits: 8 }))
      : numbers({ minimumFractionDigits: digits, maximumFractionDigits: digits }).format(
          rounded(value, digits),
        );
  const leftToRight = (text: string): string => (language === 'ar' ? `\u2066${text}\u2069` : text);

  return {
    locale,
    week: range(7).map((index) => ((firstWeekday - 1 + index) % 7) + 1),
    number,
    typedNumber: (value) =>
      value === null ? '' : formatUnrounded(value, numbers({ useGrouping: false, maximumFractionDigits: 8 })),
    signed(value, digits = 0) {
      const size = number(Math.abs(value), digits);
      return size === number(0, digits) ? size : leftToRight(`${value > 0 ? '+' : '−'}${size}`);
    },
    percent: (value) => (value === null ? NO_VALUE : numbers({ style: 'percent' }).format(value / 100)),
    pressure: (systolic, diastolic) => leftToRight(`${number(systolic, 0)}/${number(diastolic, 0)}`),
    date: (date, style = 'medium') => dates(DATE_STYLES[style]).format(new Date(date)),
    dayOfMonth: (date) => number(Number(date.slice(8))),
    month: (month, style = 'long') =>
      dates({ month: style, year: style === 'long' ? 'numeric' : undefined }).format(new Date(`${month}-01`)),
    weekday: (isoWeekday, style = 'short') =>
      dates({ weekday: style }).format(new Date(addDays(A_SUNDAY, isoWeekday))),
    time: (time) =>
      dates({ hour: 'numeric', minute: '2-digit', hourCycle })
        .format(new Date(`${A_SUNDAY}T${time}:00Z`))
        .replace(/\s/g, '\u00a0'),
    list: (items) =>
      items.map((item) => (language === 'ar' ? isolated(item) : item)).join(LIST_MARKS[language] ?? ', '),
  };
}
