import { OUTCOMES, sessionDays, type Entry, type Outcome, type Report } from '../../../core/reports';
import { calendarStrip, type DayMarks } from '../../../design/charts';
import type { Wording } from '../../../i18n';
import { dayStop, sessionStop, type Section } from './section';

const LOOKS: Record<Outcome, Pick<DayMarks, 'symbol' | 'fill' | 'ink'>> = {
  completed: { symbol: 'check', fill: 'goodTint', ink: 'good' },
  missed: { symbol: 'cross', fill: 'danger', ink: 'card' },
  notLogged: { symbol: 'query', fill: 'caution', ink: 'card' },
  cancelled: { symbol: 'dash', fill: 'hairline', ink: 'muted' },
  planned: { symbol: 'ring', fill: 'accentTint', ink: 'accent' },
};

export function completionSection({ completion, entries, range }: Report, wording: Wording): Section {
  const { t, format } = wording;
  const days = sessionDays(entries);
  const status = ({ outcome }: Pick<Entry, 'outcome'>): string => t(`dialysis.status.${outcome}`);
  const marks = OUTCOMES.filter((outcome) => outcome !== 'planned' || completion.outcomes.planned > 0).map(
    (outcome) => ({
      ...LOOKS[outcome],
      label: t('reports.labelled', { label: status({ outcome }), value: completion.outcomes[outcome] }),
      dates: days.filter(({ shown }) => shown.outcome === outcome).map(({ shown }) => shown.date),
    }),
  );
  return {
    key: 'completion',
    title: t('reports.completion.title'),
    leads: [],
    chart: {
      graph: calendarStrip(range, marks, format),
      height: 196,
      stops: days.map((day) =>
        day.entries.length > 1
          ? dayStop(day.shown.date, day.entries, { each: status }, wording)
          : sessionStop(day.shown, (entry) => [status(entry)], wording),
      ),
    },
    caption: days.length < entries.length ? t('reports.completion.sharedDay') : undefined,
    measures: [],
  };
}
