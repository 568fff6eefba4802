import type { SessionType } from '../../core/dialysis/session';
import type { Entry, Pressure, PressureStats, Report, Stats } from '../../core/reports';
import { addMonths } from '../../core/time';
import type { Wording } from '../../i18n';

export function typesShown({ only, types }: Report): SessionType[] {
  return only ? [only] : types;
}

export function periodText({ period, range, unfinished }: Report, { t, format }: Wording): string {
  if ('days' in period)
    return t('reports.dates', { from: format.date(range.from), to: format.date(range.to) });
  const month = format.month(period.month);
  return unfinished ? t('reports.monthSoFar', { month }) : month;
}

export function comparedText({ period }: Report, { t, format }: Wording): string {
  return 'days' in period
    ? t('reports.comparedDays', { count: period.days })
    : t('reports.comparedMonth', { month: format.month(addMonths(period.month, -1)) });
}

export function startText({ date, time }: Entry, { t, format }: Wording): string {
  return t('common.dayAndTime', { day: format.date(date, 'weekday'), time: format.time(time) });
}

export function pressureText({ sys, dia }: Pressure, { format }: Wording): string {
  return format.pressure(sys, dia);
}

export function meanPressureText({ sys, dia }: PressureStats, { format }: Wording): string {
  return format.pressure(sys.mean, dia.mean);
}

export function weightText(kg: number, { t }: Wording): string {
  return t('dialysis.kg', { value: kg });
}

/** With a true minus sign, and no plus. */
export function numberText(value: number, digits: number, { format }: Wording): string {
  return value < 0 ? format.signed(value, digits) : format.number(value, digits);
}

export function rangeText(stats: Stats, digits: number, wording: Wording): string {
  const min = numberText(stats.min, digits, wording);
  const max =
    stats.min < 0 ? wording.format.signed(stats.max, digits) : numberText(stats.max, digits, wording);
  return min === max ? min : wording.t('reports.range', { min, max });
}

/** "Before: 150/90" for each label that has a value. */
export function labelledLines<Value>(
  values: [label: string, value: Value | null][],
  valueText: (value: Value, wording: Wording) => string,
  wording: Wording,
): string[] {
  return values.flatMap(([label, value]) =>
    value === null ? [] : wording.t('reports.labelled', { label, value: valueText(value, wording) }),
  );
}

/** Between two facts. Beside Arabic digits a raised dot would read as their zero. */
export function separatorOf({ language }: Wording): string {
  return language === 'ar' ? '؛ ' : ' · ';
}
