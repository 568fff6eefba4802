import { rounded } from '../core/numbers';
import { dateAt, daysBetween, timeAt, type Instant, type LocalDate, type Moment } from '../core/time';
import { NO_VALUE } from './format';
import type { Wording } from './wording';

const HALF_A_YEAR = 183;

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function dayText(date: LocalDate, today: LocalDate, { t, format }: Wording): string {
  const days = daysBetween(today, date);
  if (days === 0) return t('common.today');
  if (days === 1) return t('common.tomorrow');
  if (days === -1) return t('common.yesterday');
  return format.date(date, Math.abs(days) < HALF_A_YEAR ? 'weekday' : 'medium');
}

/** "Tomorrow, 9:00 AM". */
export function whenText(instant: Instant, { zone, today }: Omit<Moment, 'now'>, wording: Wording): string {
  const day = dayText(dateAt(instant, zone), today, wording);
  return wording.t('common.dayAndTime', { day, time: wording.format.time(timeAt(instant, zone)) });
}

/** "4 h 30 min". */
export function durationText(totalMinutes: number, { t }: Wording): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursAndMinutes', { hours, minutes });
}

/** "2,000 mL", or "150 mL retained" when negative. */
export function fluidText(ml: number | null, { t }: Wording): string {
  if (ml === null) return NO_VALUE;
  return t(ml < 0 ? 'dialysis.retained' : 'dialysis.ml', { value: rounded(Math.abs(ml)) });
}
