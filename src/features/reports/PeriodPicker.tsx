import type { ReactNode } from 'react';
import type { Period } from '../../core/reports';
import { monthOf } from '../../core/time';
import { MonthStepper, Segments } from '../../design';
import { useWording } from '../../i18n';
import { useMoment } from '../../runtime';

export const DAY_COUNTS = [30, 60, 90];

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}): ReactNode {
  const { t } = useWording();
  const thisMonth = monthOf(useMoment().today);
  return (
    <>
      <Segments<number | null>
        label={t('reports.period')}
        options={[
          ...DAY_COUNTS.map((count) => ({ value: count, label: t('common.days', { count }) })),
          { value: null, label: t('reports.month') },
        ]}
        value={'days' in period ? period.days : null}
        onChange={(days) => onChange(days === null ? { month: thisMonth } : { days })}
      />
      {'month' in period && (
        <MonthStepper month={period.month} last={thisMonth} onChange={(month) => onChange({ month })} />
      )}
    </>
  );
}
