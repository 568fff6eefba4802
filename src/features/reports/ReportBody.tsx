import ChartLine from 'lucide-react-native/icons/chart-line';
import { useDeferredValue, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Report } from '../../core/reports';
import { monthOf, type Month } from '../../core/time';
import { Column, EmptyNotice, Text } from '../../design';
import { useWording } from '../../i18n';
import { AddSessionButton } from '../dialysis';
import { FindingsCard } from './cards/FindingsCard';
import { MonthsCard } from './cards/MonthsCard';
import { Overview } from './cards/Overview';
import { SectionCard } from './cards/SectionCard';
import { SummaryCard } from './cards/SummaryCard';
import { sectionsOf, type SectionKey } from './sections';
import { comparedText, periodText } from './words';

function Details({
  report,
  onPlace,
}: {
  report: Report;
  onPlace(key: SectionKey, card: View | null): void;
}): ReactNode {
  const wording = useWording();
  return (
    <>
      <Text size="caption" color="muted" center>
        {wording.t('reports.tapHint')}
      </Text>
      {sectionsOf(report, wording).map((section) => (
        <View key={section.key} collapsable={false} ref={(card) => onPlace(section.key, card)}>
          <SectionCard section={section} report={report} />
        </View>
      ))}
      <FindingsCard findings={report.findings} />
    </>
  );
}

interface Props {
  report: Report;
  onPickMonth(month: Month): void;
  onReveal(card: View): void;
}

export function ReportBody({ report, onPickMonth, onReveal }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const cards = useRef(new Map<SectionKey, View | null>());
  // What lies below the first screenful follows once the overview is painted.
  const below = useDeferredValue<Report | null>(report, null);
  const isEmpty = report.entries.length === 0;

  function place(key: SectionKey, card: View | null): void {
    cards.current.set(key, card);
  }

  function reveal(key: SectionKey): void {
    const card = cards.current.get(key);
    if (card) onReveal(card);
  }

  return (
    <>
      {isEmpty ? (
        <EmptyNotice icon={ChartLine} title={t('reports.emptyTitle')} body={t('reports.emptyBody')}>
          <AddSessionButton />
        </EmptyNotice>
      ) : (
        <>
          <Column gap="none" aria-live="polite">
            {('days' in report.period || report.unfinished) && (
              <Text weight="bold" center>
                {report.unfinished ? t('reports.months.unfinished') : periodText(report, wording)}
              </Text>
            )}
            <Text size="caption" color="muted" center>
              {comparedText(report, wording)}
            </Text>
          </Column>
          <Overview report={report} onPick={reveal} />
          <SummaryCard report={report} />
          {below && below.entries.length > 0 && <Details report={below} onPlace={place} />}
        </>
      )}
      {below && <MonthsCard last={monthOf(below.range.to)} type={below.only} onPick={onPickMonth} />}
    </>
  );
}
