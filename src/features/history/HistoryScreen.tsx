import { useState, type ReactNode } from 'react';
import { monthOf, type LocalDate, type Month } from '../../core/time';
import { AfterPaint, Card, MonthStepper, Page } from '../../design';
import { useWording } from '../../i18n';
import { useBackUnlessTab, useMoment } from '../../runtime';
import { AdherenceCard } from './AdherenceCard';
import { DayLog } from './DayLog';
import { DoseCalendar } from './DoseCalendar';

export function HistoryScreen(): ReactNode {
  const { t } = useWording();
  const { today } = useMoment();
  const [picked, setPicked] = useState<LocalDate>();
  const [turnedTo, setTurnedTo] = useState<Month>();
  const date = picked ?? today;
  const month = turnedTo ?? monthOf(today);
  return (
    <Page title={t('more.history')} onBack={useBackUnlessTab('history')}>
      <Card>
        <MonthStepper month={month} onChange={setTurnedTo} />
        <DoseCalendar month={month} selected={date} onSelect={setPicked} />
      </Card>
      <AfterPaint>
        <DayLog date={date} />
        <AdherenceCard />
      </AfterPaint>
    </Page>
  );
}
