import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SESSION_TYPES, type SessionType } from '../../core/dialysis/session';
import type { Period } from '../../core/reports';
import { addMonths, monthOf, type Month } from '../../core/time';
import { Loaded, Segments, space } from '../../design';
import { useWording } from '../../i18n';
import { useMoment } from '../../runtime';
import { DAY_COUNTS, PeriodPicker } from './PeriodPicker';
import { ReportBody } from './ReportBody';
import { useReport } from './useReport';

/** Reads a period before it is chosen, so that the switch takes one render. */
function ReadAhead({ period, type }: { period: Period; type: SessionType | null }): ReactNode {
  useReport(period, type);
  return null;
}

function TypeFilter({
  type,
  onChange,
}: {
  type: SessionType | null;
  onChange(type: SessionType | null): void;
}): ReactNode {
  const { t } = useWording();
  const options = [
    { value: null, label: t('reports.bothTypes') },
    ...SESSION_TYPES.map((value) => ({ value, label: t(`dialysis.type.${value}`) })),
  ];
  return <Segments label={t('dialysis.field.type')} options={options} value={type} onChange={onChange} />;
}

export function Reports(): ReactNode {
  const [period, setPeriod] = useState<Period>({ days: 30 });
  const [type, setType] = useState<SessionType | null>(null);
  const query = useReport(period, type);
  const isCurrent = query.isSuccess && !query.isStale;
  const isPainted = useDeferredValue(isCurrent, false);
  const { today } = useMoment();
  const nextMonthAsked = 'month' in period ? addMonths(period.month, -1) : monthOf(today);
  const likelyNext: Period[] = [...DAY_COUNTS.map((days) => ({ days })), { month: nextMonthAsked }];
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function pickMonth(month: Month): void {
    setPeriod({ month });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const animated = !useReducedMotion();
  function reveal(card: View): void {
    if (content.current)
      card.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: top - space.sm, animated }),
      );
  }

  return (
    <ScrollView ref={scroller}>
      <View ref={content} collapsable={false} style={styles.content}>
        <PeriodPicker period={period} onChange={setPeriod} />
        {query.data && query.data.types.length > 1 && <TypeFilter type={type} onChange={setType} />}
        <Loaded query={query}>
          {(report) => <ReportBody report={report} onPickMonth={pickMonth} onReveal={reveal} />}
        </Loaded>
        {isCurrent &&
          isPainted &&
          likelyNext.map((next, index) => <ReadAhead key={index} period={next} type={type} />)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: 12, paddingBottom: space.lg, gap: 12 },
});
