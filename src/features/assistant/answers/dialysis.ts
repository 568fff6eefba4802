import { SESSION_TYPES } from '../../../core/dialysis/session';
import { MIN_TREND_SCORES, WELLNESS_SCORES, type Report } from '../../../core/reports';
import { monthOf } from '../../../core/time';
import { loadReport } from '../../../db/reports';
import { nextSession } from '../../../db/sessions';
import { durationText, fluidText, type Wording } from '../../../i18n';
import { datedText, periodText, type Answerer, type Finding } from './answer';

const USUAL_PERIOD = { days: 30 };

/** One measure of a report in words. Empty when the period has no value for it. */
type Measure = (report: Report, wording: Wording) => Finding[];

const completion: Measure = ({ completion: { rate, completed, missed }, previous }, { t, format }) => {
  if (rate === null) return [];
  const lines: string[] = [
    t('answer.completed', { number: completed }),
    t('answer.missed', { number: missed }),
  ];
  const before = previous.completion.rate;
  if (before !== null) lines.push(t('answer.previous', { value: format.percent(before) }));
  return [{ headline: t('answer.completion', { rate: format.percent(rate) }), lines }];
};

const pressure: Measure = ({ pressure: { before, after } }, { t, format }) => {
  const readings = [
    ['answer.pressureBefore', before],
    ['answer.pressureAfter', after],
  ] as const;
  const lines = readings.flatMap(([key, stats]) =>
    stats
      ? [t(key, { pressure: format.pressure(stats.sys.mean, stats.dia.mean), count: stats.sys.count })]
      : [],
  );
  return lines.length > 0 ? [{ headline: t('answer.pressure'), lines }] : [];
};

const fluid: Measure = (report, wording) => {
  const { t } = wording;
  const amount = (ml: number): string => fluidText(ml, wording);
  return SESSION_TYPES.flatMap((type) => {
    const stats = report[type].fluid;
    if (!stats) return [];
    const lines: string[] = [
      t('answer.fluidTotal', { amount: amount(stats.total), count: stats.count }),
      t('answer.fluidMean', { amount: amount(stats.mean) }),
    ];
    const perDay = type === 'peritoneal' && report.peritoneal.fluidPerDay;
    if (perDay) lines.push(t('answer.fluidPerDay', { amount: amount(perDay.mean), count: perDay.count }));
    return { headline: t(`answer.fluid.${type}`), lines };
  });
};

const wellness: Measure = ({ wellness: { score, trend } }, { t, format }) => {
  if (!score) return [];
  const lines = [
    t('answer.wellnessMean', {
      mean: format.number(score.mean, 1),
      best: WELLNESS_SCORES.length,
      count: score.count,
    }),
    trend ? t(`answer.trend.${trend}`) : t('answer.noTrend', { needed: MIN_TREND_SCORES }),
  ];
  return [{ headline: t('answer.wellness'), lines }];
};

function fromReport(
  measures: Measure[],
  nothing: 'noSessions' | 'noPressure' | 'noFluid' | 'noWellness',
): Answerer {
  return async (runtime, asked) => {
    const period = asked.period ?? USUAL_PERIOD;
    const report = await runtime.read((db) => loadReport(db, asked.moment, period));
    const covers = periodText(period, asked);
    const findings = measures.flatMap((measure) => measure(report, asked.wording));
    if (findings.length > 0) return { covers, findings, step: 'reports' };
    return {
      covers,
      findings: [{ headline: asked.wording.t(`answer.${nothing}`) }],
      step: report.entries.length > 0 ? 'sessions' : 'addSession',
    };
  };
}

export const answerCompletion = fromReport([completion], 'noSessions');
export const answerPressure = fromReport([pressure], 'noPressure');
export const answerFluid = fromReport([fluid], 'noFluid');
export const answerWellness = fromReport([wellness], 'noWellness');
const answerSummary = fromReport([completion, pressure, fluid, wellness], 'noSessions');

export const answerMonthlySummary: Answerer = (runtime, asked) =>
  answerSummary(runtime, { ...asked, period: asked.period ?? { month: monthOf(asked.moment.today) } });

export const answerNextSession: Answerer = async (runtime, asked) => {
  const { t } = asked.wording;
  const session = await runtime.read((db) => nextSession(db, asked.moment.now));
  if (!session) return { findings: [{ headline: t('answer.noNextSession') }], step: 'addSession' };
  const headline = t('answer.nextSession', { when: datedText(session.scheduledStart, asked) });
  const line = t('common.pair', {
    first: t(`reminder.${session.type}`),
    second: durationText(session.durationMin, asked.wording),
  });
  return { findings: [{ headline, lines: [line] }], step: 'sessions' };
};
