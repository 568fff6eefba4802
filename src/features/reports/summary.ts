import type { Figures } from '../../core/reports';
import type { Wording } from '../../i18n';
import { fluidText, meanPressureText } from './words';

function pressureSentence({ pressure }: Figures, wording: Wording): string | null {
  const { t } = wording;
  const before = pressure.before && meanPressureText(pressure.before, wording);
  const after = pressure.after && meanPressureText(pressure.after, wording);
  if (before && after) return t('reports.summary.pressure', { before, after });
  if (before) return t('reports.summary.before', { value: before });
  return after && t('reports.summary.after', { value: after });
}

/** The period in a few plain sentences. */
export function summaryOf(figures: Figures, wording: Wording): string {
  const { t } = wording;
  const { completed, missed, rate } = figures.completion;
  const { fluid } = figures.hemo;
  const daily = figures.peritoneal.fluidPerDay;
  const { trend } = figures.wellness;
  return [
    rate === null
      ? t('reports.summary.nothingDue')
      : t('reports.summary.completion', { completed, count: completed + missed }),
    pressureSentence(figures, wording),
    fluid && t('reports.summary.hemo', { amount: fluidText(fluid.mean, wording) }),
    daily &&
      t(daily.mean < 0 ? 'reports.summary.retained' : 'reports.summary.peritoneal', {
        amount: fluidText(Math.abs(daily.mean), wording),
      }),
    trend && t(`reports.summary.${trend}`),
  ]
    .filter(Boolean)
    .join(' ');
}
