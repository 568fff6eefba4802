import { REFERENCE, TARGET_MARGIN_KG, type Entry, type Report } from '../../../core/reports';
import { datePlot, type Series } from '../../../design/charts';
import type { Wording } from '../../../i18n';
import { labelledLines, weightText } from '../words';
import { AFTER, BEFORE, meanMeasure, pointsOf, sessionStop, type Measure, type Section } from './section';

function againstTarget({ hemo }: Report, wording: Wording): Measure {
  const { t, format } = wording;
  const { overTargetKg, aboveTarget: above, belowTarget: below } = hemo;
  const look = {
    label: t('reports.weight.overTarget'),
    unit: t('dialysis.unit.kg'),
    digits: 1,
    signed: true,
  };
  const measure = { ...meanMeasure(overTargetKg, look, wording), note: t('reports.weight.overTargetNote') };
  if (!overTargetKg) return measure;
  const margin = weightText(TARGET_MARGIN_KG, wording);
  return {
    ...measure,
    details: [
      t('reports.sessionCount', { count: overTargetKg.count }),
      t('reports.weight.offTarget', { margin, above, below }),
    ],
    gauge: {
      value: overTargetKg.mean,
      track: [-3, 3],
      zone: { from: -TARGET_MARGIN_KG, to: TARGET_MARGIN_KG },
      valueText: (kg) => format.signed(kg),
    },
  };
}

function gain({ hemo: { gainKg, gainPercent } }: Report, wording: Wording): Measure {
  const { t, format } = wording;
  return {
    ...meanMeasure(
      gainKg,
      { label: t('reports.weight.gain'), unit: t('dialysis.unit.kg'), digits: 1 },
      wording,
    ),
    note: t('reports.weight.gainNote', { limit: format.percent(REFERENCE.gainPercent) }),
    gauge: gainPercent && {
      value: gainPercent.mean,
      track: [0, 6],
      zone: { to: REFERENCE.gainPercent },
      valueText: format.percent,
    },
  };
}

function removal({ hemo: { removalRate } }: Report, wording: Wording): Measure {
  const { t, format } = wording;
  return {
    ...meanMeasure(
      removalRate,
      { label: t('reports.weight.rate'), unit: t('reports.unit.rate'), digits: 1 },
      wording,
    ),
    note: t('reports.weight.rateNote', { limit: REFERENCE.removalRate }),
    gauge: removalRate && {
      value: removalRate.mean,
      track: [0, 19.5],
      zone: { to: REFERENCE.removalRate },
      valueText: format.number,
    },
  };
}

export function weightSection(report: Report, wording: Wording): Section {
  const { t, format } = wording;
  const weighed = report.entries.filter(
    ({ type, weightPreKg, weightPostKg }) => type === 'hemo' && (weightPreKg ?? weightPostKg) !== null,
  );
  const [before, after, target] = [
    t('dialysis.field.before'),
    t('dialysis.field.after'),
    t('reports.weight.target'),
  ];
  const series: Series[] = [
    { ...BEFORE, label: before, points: pointsOf(weighed, (entry) => entry.weightPreKg) },
    { ...AFTER, label: after, points: pointsOf(weighed, (entry) => entry.weightPostKg) },
    { kind: 'steps', ink: 'text', label: target, points: pointsOf(weighed, (entry) => entry.targetWeightKg) },
  ];
  const weights = (entry: Entry): string[] =>
    labelledLines(
      [
        [before, entry.weightPreKg],
        [after, entry.weightPostKg],
        [target, entry.targetWeightKg],
      ],
      weightText,
      wording,
    );
  return {
    key: 'weight',
    title: t('reports.weight.title'),
    subtitle: t('common.pair', { first: t('dialysis.type.hemo'), second: t('dialysis.unit.kg') }),
    leads: [],
    chart: {
      graph: datePlot({ range: report.range, series }, format),
      height: 200,
      stops: weighed.map((entry) => sessionStop(entry, weights, wording)),
    },
    empty: t('reports.weight.empty'),
    measures: [againstTarget, gain, removal].map((measure) => measure(report, wording)),
  };
}
