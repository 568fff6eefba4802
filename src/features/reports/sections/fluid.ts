import type { SessionType } from '../../../core/dialysis/session';
import { exchangeDays, type Entry, type ExchangeDay, type Report, type Stats } from '../../../core/reports';
import type { DateRange } from '../../../core/time';
import { datePlot, middayOf, type Graph, type Series } from '../../../design/charts';
import { fluidText, type Wording } from '../../../i18n';
import { numberText, rangeText } from '../words';
import {
  blankMeasure,
  dayStop,
  meanMeasure,
  pointsOf,
  sessionStop,
  type Measure,
  type Section,
} from './section';

const SMALLEST_AXIS_ML = 100;

function heading(type: SessionType, { t }: Wording): Pick<Section, 'key' | 'title' | 'subtitle' | 'empty'> {
  return {
    key: type,
    title: t('reports.fluid.title'),
    subtitle: t(`dialysis.type.${type}`),
    empty: t('reports.fluid.empty'),
  };
}

function perSession(fluid: Stats | null, wording: Wording): Measure {
  const { t } = wording;
  return meanMeasure(
    fluid,
    { label: t('reports.fluid.perSession'), unit: t('dialysis.unit.mL'), digits: 0 },
    wording,
  );
}

function perDay(days: Stats | null, wording: Wording): Measure {
  const { t } = wording;
  const label = t('reports.fluid.perDay');
  if (!days) return blankMeasure(label);
  const details = [
    t('common.days', { count: days.count }),
    ...(days.count > 1 ? [rangeText(days, 0, wording)] : []),
  ];
  return { label, value: numberText(days.mean, 0, wording), unit: t('dialysis.unit.mL'), details };
}

function total(fluid: Stats | null, wording: Wording): Measure {
  const { t } = wording;
  const label = t('reports.fluid.total');
  if (!fluid) return blankMeasure(label);
  const details = [t('reports.sessionCount', { count: fluid.count })];
  return { label, value: numberText(fluid.total, 0, wording), unit: t('dialysis.unit.mL'), details };
}

function fluidOrStatus({ fluidMl, outcome }: Entry, wording: Wording): string {
  return fluidMl === null ? wording.t(`dialysis.status.${outcome}`) : fluidText(fluidMl, wording);
}

/** Bars of millilitres, with their mean as a dashed level. */
function fluidGraph(
  range: DateRange,
  bars: Series[],
  average: { label: string; stats: Stats | null },
  wording: Wording,
): Graph {
  const { label, stats } = average;
  const points = stats
    ? [range.from, range.to].map((date) => ({ day: middayOf(date), value: stats.mean }))
    : [];
  const series: Series[] = [...bars, { kind: 'steps', ink: 'text', label, points }];
  const valueText = (ml: number): string => numberText(ml, 0, wording);
  return datePlot({ range, series, include: [SMALLEST_AXIS_ML], valueText }, wording.format);
}

export function hemoSection({ hemo, entries, range }: Report, wording: Wording): Section {
  const measured = entries.filter(({ type, fluidMl }) => type === 'hemo' && fluidMl !== null);
  const points = pointsOf(measured, (entry) => entry.fluidMl);
  const average = { label: wording.t('reports.fluid.perSession'), stats: hemo.fluid };
  return {
    ...heading('hemo', wording),
    leads: [perSession(hemo.fluid, wording), total(hemo.fluid, wording)],
    chart: {
      graph: fluidGraph(range, [{ kind: 'bars', ink: 'accent', points }], average, wording),
      stops: measured.map((entry) => sessionStop(entry, () => [fluidOrStatus(entry, wording)], wording)),
    },
    measures: [],
  };
}

function dayBars(days: readonly ExchangeDay[], whole: boolean, { t }: Wording): Series {
  return {
    kind: 'bars',
    ink: 'accent',
    hollow: !whole,
    label: t(whole ? 'reports.fluid.wholeDay' : 'reports.fluid.partDay'),
    points: days
      .filter((day) => day.whole === whole)
      .map((day) => ({ day: middayOf(day.date), value: day.totalMl })),
  };
}

export function peritonealSection({ peritoneal, entries, range }: Report, wording: Wording): Section {
  const days = exchangeDays(entries);
  const series = [dayBars(days, true, wording), dayBars(days, false, wording)];
  const each = (entry: Entry): string => fluidOrStatus(entry, wording);
  const average = { label: wording.t('reports.fluid.perDay'), stats: peritoneal.fluidPerDay };
  return {
    ...heading('peritoneal', wording),
    leads: [perDay(peritoneal.fluidPerDay, wording), total(peritoneal.fluid, wording)],
    chart: {
      graph: fluidGraph(range, series, average, wording),
      stops: days.map(({ date, exchanges, totalMl }) =>
        dayStop(date, exchanges, { lines: () => [fluidText(totalMl, wording)], each }, wording),
      ),
    },
    caption: wording.t('reports.fluid.dayNote'),
    measures: [perSession(peritoneal.fluid, wording)],
  };
}
