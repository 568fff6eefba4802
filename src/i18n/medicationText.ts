import { knownForm, type DoseUnit, type Medication, type Schedule } from '../core/medications/medication';
import type { CyclePlace } from '../core/medications/schedule';
import type { Wording } from './wording';

type Named = Pick<Medication, 'name' | 'strength' | 'unit'>;

/** "Estradiol 2 mg". */
export function medicationTitle({ name, strength, unit }: Named, { t }: Wording): string {
  return strength === null
    ? name
    : t('medication.nameAndStrength', { name, strength: t(`strength.${unit}`, { value: strength }) });
}

/** "2 tablets", or a bare count when there is no unit. */
export function amountText(count: number, unit: DoseUnit | null, { t, format }: Wording): string {
  return unit === null ? format.number(count) : t(`amount.${unit}`, { count });
}

/** "Estradiol 2 mg: 1 tablet". */
export function doseLine(medication: Medication, wording: Wording): string {
  const amount = amountText(medication.doseAmount, medication.doseUnit, wording);
  return wording.t('medication.nameAndAmount', { name: medicationTitle(medication, wording), amount });
}

export function formText(form: string, { t }: Wording): string {
  const known = knownForm(form);
  return known ? t(`form.${known}`) : form;
}

/** The schedule as one sentence. */
export function scheduleText(schedule: Omit<Schedule, 'anchorAt'>, { t, format }: Wording): string {
  const times = format.list(schedule.times.map((time) => format.time(time)));
  switch (schedule.scheduleType) {
    case 'dailyTimes':
      return t('schedule.daily', { times });
    case 'everyNDays': {
      const days = schedule.intervalDays ?? 1;
      if (days === 1) return t('schedule.daily', { times });
      return days > 7 && days % 7 === 0
        ? t('schedule.everyWeeks', { count: days / 7, times })
        : t('schedule.everyDays', { count: days, times });
    }
    case 'everyNHours':
      return t('schedule.everyHours', { count: schedule.intervalHours ?? 1 });
    case 'weekly': {
      const days = format.week.filter((day) => schedule.weekdays?.includes(day));
      return t('schedule.weekly', {
        days: format.list(days.map((day) => format.weekday(day, 'long'))),
        times,
      });
    }
    case 'cycle':
      return t('schedule.cycle', {
        on: t('common.days', { count: schedule.cycleOnDays ?? 0 }),
        off: t('common.days', { count: schedule.cycleOffDays ?? 0 }),
        times,
      });
  }
}

export function cycleText(place: CyclePlace, { t }: Wording): string {
  return place.phase === 'on'
    ? t('schedule.cycleDay', { day: place.day, total: place.of })
    : t('schedule.cycleBreak', { count: place.daysLeft });
}

export function scheduleSpanText(
  { startDate, endDate }: Pick<Schedule, 'startDate' | 'endDate'>,
  { t, format }: Wording,
): string {
  const from = format.date(startDate);
  return endDate ? t('schedule.fromTo', { from, to: format.date(endDate) }) : t('schedule.from', { from });
}
