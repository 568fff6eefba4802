import type { Figures } from '../../core/reports';
import { fluidText, type Wording } from '../../i18n';
import type { SectionKey } from './sections';
import { meanPressureText } from './words';

function pressureSentence({ pressure }: Figures, wording: Wording): string | null {
  const { t } = wording;
  const before = pressure.before && meanPressureText(pressure.before, wording);
  const after = pressure.after && meanPressureText(pressure.after, wording);
  if (before && after) return t('reports.summary.pressure', { before, after });
  if (before) return t('reports.summary.before', { value: before });
  return after && t('reports.summary.after', { value: after });
}

/** The period in plain words: a sentence for each topic that has a figure. */
export function summaryOf(figures: Figures, wording: Wording): { section: SectionKey; text: string }[] {
  const { t } = wording;
  const { completed, missed, rate } = figures.completion;
  const { fluid } = figures.hemo;
  const daily = figures.peritoneal.fluidPerDay;
  const { trend } = figures.wellness;
  const sentences: [SectionKey, string | null][] = [
    [
      'completion',
      rate === null
        ? t('reports.summary.nothingDue')
        : t('reports.summary.completion', { completed, count: completed + missed }),
    ],
    ['pressure', pressureSentence(figures, wording)],
    ['hemo', fluid && t('reports.summary.hemo', { amount: fluidText(fluid.mean, wording) })],
    [
      'peritoneal',
      daily &&
        t(daily.mean < 0 ? 'reports.summary.retained' : 'reports.summary.peritoneal', {
          amount: fluidText(Math.abs(daily.mean), wording),
        }),
    ],
    ['wellness', trend && t(`reports.summary.${trend}`)],
  ];
  return sentences.flatMap(([section, text]) => (text ? { section, text } : []));
}
