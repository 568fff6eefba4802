import type { ReactNode } from 'react';
import type { DateRange, LocalDate } from '../../core/time';
import { useWording } from '../../i18n';
import { middayOf } from './axes';
import { Chart } from './Chart';
import { datePlot } from './datePlot';

interface Props {
  label: string;
  range: DateRange;
  /** Oldest first. A null value has no bar, and `detail` shows when its bar is tapped. */
  bars: readonly { date: LocalDate; value: number | null; detail?: string }[];
  include?: readonly number[];
  valueText(value: number): string;
}

/** One bar a day. */
export function BarChart({ label, range, bars, include, valueText }: Props): ReactNode {
  const { format } = useWording();
  const points = bars.flatMap(({ date, value, detail }) => {
    if (value === null) return [];
    const lines = detail ? [valueText(value), detail] : [valueText(value)];
    return { day: middayOf(date), value, read: () => ({ title: format.date(date, 'weekday'), lines }) };
  });
  const graph = datePlot(
    { range, include, valueText, series: [{ kind: 'bars', ink: 'accent', points }] },
    format,
  );
  return <Chart graph={graph} label={label} stops={points} height={160} />;
}
