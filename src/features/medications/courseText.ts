import { nextDose, runOutDate, type Course } from '../../core/doses/course';
import { dosesLeft } from '../../core/medications/stock';
import type { Moment } from '../../core/time';
import { dayText, whenText, type Wording } from '../../i18n';

export function nextDoseText(course: Course, moment: Moment, wording: Wording): string {
  const next = nextDose(course, moment);
  return next
    ? wording.t('medication.next', { when: whenText(next.scheduledAt, moment, wording) })
    : wording.t('medication.finished');
}

/** How far the stock goes. Null when it is untracked. */
export function supplyText(course: Course, moment: Moment, wording: Wording): string | null {
  const { t } = wording;
  const count = dosesLeft(course.medication);
  if (count === null) return null;
  const first = t('stock.dosesLeft', { count });
  const runsOut = runOutDate(course, moment);
  return runsOut
    ? t('common.pair', {
        first,
        second: t('stock.runsOut', { day: dayText(runsOut, moment.today, wording) }),
      })
    : first;
}
