import { draftField, type ReadDrug, type ReadField } from '../../../core/prescription';
import type { LocalDate } from '../../../core/time';
import { amountText, formText, scheduleText, type Wording } from '../../../i18n';

export const FIELD_LABELS = {
  name: 'editor.name',
  strength: 'editor.strength',
  printedStrength: 'common.notes',
  form: 'editor.form',
  dose: 'editor.doseAmount',
  schedule: 'editor.repeats',
  courseDays: 'scan.prescription.course',
} as const satisfies Record<ReadField, string>;

function readScheduleText(drug: ReadDrug, today: LocalDate, wording: Wording): string {
  return scheduleText(
    {
      scheduleType: 'dailyTimes',
      times: [],
      intervalDays: null,
      intervalHours: null,
      weekdays: null,
      cycleOnDays: null,
      cycleOffDays: null,
      startDate: today,
      endDate: null,
      ...draftField(drug, 'schedule', today),
    },
    wording,
  );
}

/** Each value in the person's language, or null where none was read. */
export function fieldTexts(
  drug: ReadDrug,
  today: LocalDate,
  wording: Wording,
): Record<ReadField, string | null> {
  const { t } = wording;
  const { name, strength, printedStrength, form, dose, schedule, courseDays } = drug;
  return {
    name: name.value,
    strength: strength && t(`strength.${strength.value.unit}`, { value: strength.value.amount }),
    printedStrength: printedStrength && printedStrength.value,
    form: form && formText(form.value, wording),
    dose: dose && amountText(dose.value.amount, dose.value.unit, wording),
    schedule: schedule && readScheduleText(drug, today, wording),
    courseDays: courseDays && t('common.days', { count: courseDays.value }),
  };
}
