import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import type { Adherence } from '../../core/doses/adherence';
import { agendaOf } from '../../core/doses/agenda';
import type { Course } from '../../core/doses/course';
import { loadCourses } from '../../db/courses';
import { recentAdherence } from '../../db/doses';
import { EmptyNotice, HeaderPage, Loaded } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useRecords, useSettings } from '../../runtime';
import { AddMedicationButton } from '../medications';
import { Agenda } from './Agenda';
import { ReminderBanner, StockBanners } from './Banners';
import { CycleBreaks } from './CycleBreaks';
import { HormoneCard } from './HormoneCard';
import { Overview } from './Overview';

function Day({ courses, adherence }: { courses: Course[]; adherence: Adherence }): ReactNode {
  const { t } = useWording();
  const { mode } = useSettings();
  const slots = agendaOf(courses, useMoment());
  const isNew = courses.length === 0;
  return (
    <>
      {mode === 'hrt' && <HormoneCard courses={courses} />}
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
  const query = useRecords(['today'], async (db, moment) => ({
    courses: await loadCourses(db, moment),
    adherence: await recentAdherence(db, moment),
  }));
  return (
    <HeaderPage title={t('common.today')} subtitle={format.date(today, 'long')}>
      <Loaded query={query}>{(day) => <Day {...day} />}</Loaded>
    </HeaderPage>
  );
}
