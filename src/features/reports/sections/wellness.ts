import {
  MIN_TREND_SCORES,
  weeklyWellness,
  WELLNESS_SCORES,
  type Entry,
  type Report,
} from '../../../core/reports';
import { datePlot, middayOf, type Series } from '../../../design/charts';
import { NO_VALUE, type Wording } from '../../../i18n';
import { blankMeasure, pointsOf, sessionStop, type Measure, type Section } from './section';

function average({ wellness: { score } }: Report, { t, format }: Wording): Measure {
  const label = t('reports.headline.wellness');
  if (!score) return blankMeasure(label);
  return {
    label,
    value: format.number(score.mean, 1),
    unit: t('reports.unit.score', { best: WELLNESS_SCORES.length }),
    details: [t('reports.wellness.scores', { count: score.count })],
  };
}

function direction({ wellness: { trend } }: Report, { t }: Wording): Measure {
  return {
    label: t('reports.wellness.trend'),
    value: trend ? t(`reports.wellness.${trend}`) : NO_VALUE,
    details: [
      trend ? t('reports.wellness.trendNote') : t('reports.wellness.tooFew', { least: MIN_TREND_SCORES }),
    ],
  };
}

export function wellnessSection(report: Report, wording: Wording): Section {
  const { t, format } = wording;
  const scored = report.entries.filter((entry) => entry.wellness !== null);
  const weeks = weeklyWellness(scored, format.week).map(({ from, to, mean }) => ({
    day: (middayOf(from) + middayOf(to)) / 2,
    value: mean,
  }));
  const series: Series[] = [
    {
      kind: 'line',
      ink: 'accent',
      filled: true,
      label: t('reports.wellness.weekly'),
      points: weeks.length > 1 ? weeks : [],
    },
    {
      kind: 'dots',
      ink: 'muted',
      hollow: true,
      label: t('reports.wellness.score'),
      points: pointsOf(scored, (entry) => entry.wellness),
    },
  ];
  const scoreOf = ({ wellness }: Entry): string[] =>
    WELLNESS_SCORES.filter((score) => score === wellness).map((score) =>
      t('common.pair', { first: score, second: t(`dialysis.wellness.${score}`) }),
    );
  return {
    key: 'wellness',
    title: t('reports.wellness.title'),
    leads: [average(report, wording), direction(report, wording)],
    chart: {
      graph: datePlot({ range: report.range, series, include: WELLNESS_SCORES }, format),
      stops: scored.map((entry) => sessionStop(entry, scoreOf, wording)),
    },
    empty: t('reports.wellness.empty'),
    measures: [],
  };
}
