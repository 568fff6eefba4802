import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import type { Adherence } from '../../core/doses/adherence';
import { agendaOf } from '../../core/doses/agenda';
import type { Course } from '../../core/doses/course';
import { loadCourses } from '../../db/courses';
import { recentAdherence } from '../../db/doses';
import { sessionsToday, type SessionsToday } from '../../db/sessionsToday';
import { EmptyNotice, HeaderPage, Loaded } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useRecords, useSettings } from '../../runtime';
import { TodaySessions } from '../dialysis';
import { AddMedicationButton } from '../medications';
import { Agenda } from './Agenda';
import { ReminderBanner, StockBanners } from './Banners';
import { CycleBreaks } from './CycleBreaks';
import { HormoneCard } from './HormoneCard';
import { Overview } from './Overview';

interface DayProps {
  courses: Course[];
  adherence: Adherence;
  sessions: SessionsToday | null;
}

function Day({ courses, adherence, sessions }: DayProps): ReactNode {
  const { t } = useWording();
  const { mode } = useSettings();
  const slots = agendaOf(courses, useMoment());
  const isNew = courses.length === 0;
  return (
    <>
      {mode === 'hrt' && <HormoneCard courses={courses} />}
      {sessions && <TodaySessions {...sessions} />}
      <Overview courses={courses} adherence={adherence} />
      <ReminderBanner />
      <StockBanners courses={courses} />
      <Agenda slots={slots} />
      {slots.length === 0 && (
        <EmptyNotice
          icon={MoonStar}
          title={t('today.nothingDue')}
          body={isNew ? t('medication.emptyBody') : undefined}
        >
          {isNew && <AddMedicationButton />}
        </EmptyNotice>
      )}
      <CycleBreaks courses={courses} />
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { t, format } = useWording();
  const { today } = useMoment();
  const kidney = useSettings().mode === 'kidney';
  const query = useRecords(['today', kidney], async (db, moment) => ({
    courses: await loadCourses(db, moment),
    adherence: await recentAdherence(db, moment),
    sessions: kidney ? await sessionsToday(db, moment) : null,
  }));
  return (
    <HeaderPage title={t('common.today')} subtitle={format.date(today, 'long')}>
      <Loaded query={query}>{(day) => <Day {...day} />}</Loaded>
    </HeaderPage>
  );
}
