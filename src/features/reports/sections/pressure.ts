import { REFERENCE, type Entry, type Report } from '../../../core/reports';
import { datePlot } from '../../../design/charts';
import type { Wording } from '../../../i18n';
import { labelledLines, meanPressureText, pressureText, rangeText, typesShown } from '../words';
import {
  AFTER,
  BEFORE,
  blankMeasure,
  meanMeasure,
  pointsOf,
  sessionStop,
  type Measure,
  type Section,
} from './section';

function average(when: 'before' | 'after', { pressure }: Report, wording: Wording): Measure {
  const { t } = wording;
  const label = t(`dialysis.field.${when}`);
  const stats = pressure[when];
  if (!stats) return blankMeasure(label);
  const { count } = stats.sys;
  const ranges = [
    t('reports.pressure.systolic', { range: rangeText(stats.sys, 0, wording) }),
    t('reports.pressure.diastolic', { range: rangeText(stats.dia, 0, wording) }),
  ];
  return {
    label,
    value: meanPressureText(stats, wording),
    unit: t('dialysis.unit.mmHg'),
    details: [t('reports.pressure.readings', { count }), ...(count > 1 ? ranges : [])],
  };
}

export function pressureSection(report: Report, wording: Wording): Section {
  const { t, format } = wording;
  const measured = report.entries.filter(({ before, after }) => before ?? after);
  const [before, after] = [t('dialysis.field.before'), t('dialysis.field.after')];
  const [systolic, diastolic] = [t('dialysis.field.systolic'), t('dialysis.field.diastolic')];
  const series = [
    { ...BEFORE, lane: systolic, label: before, points: pointsOf(measured, (entry) => entry.before?.sys) },
    { ...AFTER, lane: systolic, label: after, points: pointsOf(measured, (entry) => entry.after?.sys) },
    { ...BEFORE, lane: diastolic, points: pointsOf(measured, (entry) => entry.before?.dia) },
    { ...AFTER, lane: diastolic, points: pointsOf(measured, (entry) => entry.after?.dia) },
  ];
  const readings = (entry: Entry): string[] =>
    labelledLines(
      [
        [before, entry.before],
        [after, entry.after],
      ],
      pressureText,
      wording,
    );
  const change = {
    label: t('reports.pressure.change'),
    unit: t('dialysis.unit.mmHg'),
    digits: 0,
    signed: true,
  };
  const reference = {
    before: pressureText(REFERENCE.before, wording),
    after: pressureText(REFERENCE.after, wording),
  };
  return {
    key: 'pressure',
    title: t('reports.pressure.title'),
    leads: [average('before', report, wording), average('after', report, wording)],
    chart: {
      graph: datePlot({ range: report.range, series }, format),
      height: 310,
      stops: measured.map((entry) => sessionStop(entry, readings, wording)),
    },
    empty: t('reports.pressure.empty'),
    measures: [
      { ...meanMeasure(report.pressure.sysChange, change, wording), note: t('reports.pressure.changeNote') },
    ],
    footnote: typesShown(report).includes('hemo') ? t('reports.pressure.reference', reference) : undefined,
  };
}
