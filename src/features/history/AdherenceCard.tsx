import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { ADHERENCE_DAYS, adherenceOf, type DoseCount } from '../../core/doses/adherence';
import { groupBy } from '../../core/lists';
import { lastDays, type DateRange } from '../../core/time';
import { countDoses } from '../../db/doses';
import { Card, CardHeading, Loaded, Segments, Text } from '../../design';
import { BarChart } from '../../design/charts';
import { useWording } from '../../i18n';
import { useRecords } from '../../runtime';
import { AdherenceFigures } from './AdherenceFigures';

const WINDOWS = [7, ADHERENCE_DAYS, 90];

function DailyBars({ dates, counts }: { dates: DateRange; counts: DoseCount[] }): ReactNode {
  const { t, format } = useWording();
  if (adherenceOf(counts).counted === 0) return <Text color="muted">{t('adherence.empty')}</Text>;
  const bars = [...groupBy(counts, (count) => count.localDate)].map(([date, ofDate]) => {
    const { percent, taken, counted } = adherenceOf(ofDate);
    return { date, value: percent, detail: t('common.outOf', { part: taken, total: counted }) };
  });
  return (
    <>
      <Text size="caption" weight="semibold" color="muted">
        {t('adherence.byDay')}
      </Text>
      <BarChart
        label={t('adherence.byDay')}
        range={dates}
        bars={bars}
        include={[0, 100]}
        valueText={format.percent}
      />
    </>
  );
}

export function AdherenceCard(): ReactNode {
  const { t } = useWording();
  const [days, setDays] = useState(ADHERENCE_DAYS);
  const query = useRecords(['adherence', days], async (db, { today }) => {
    const dates = lastDays(today, days);
    return { dates, counts: await countDoses(db, dates) };
  });
  return (
    <Card>
      <CardHeading icon={ChartColumn} title={t('adherence.title')} />
      <Segments
        label={t('adherence.window')}
        options={WINDOWS.map((count) => ({ value: count, label: t('common.days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      <Loaded query={query}>
        {({ dates, counts }) => (
          <>
            <AdherenceFigures adherence={adherenceOf(counts)} />
            <DailyBars dates={dates} counts={counts} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
