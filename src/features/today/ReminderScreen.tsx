import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { agendaOf } from '../../core/doses/agenda';
import type { Course } from '../../core/doses/course';
import { Button, EmptyNotice, Loaded, Page } from '../../design';
import { useWording } from '../../i18n';
import { goBack, useCourses, useMoment } from '../../runtime';
import { TimeSlot } from './TimeSlot';

function RemindedDoses({ courses }: { courses: Course[] }): ReactNode {
  const { t } = useWording();
  const ids = useLocalSearchParams<{ doses?: string }>().doses?.split(' ') ?? [];
  const slots = agendaOf(courses, useMoment())
    .map(({ at, items }) => ({ at, items: items.filter(({ dose }) => ids.includes(dose.id)) }))
    .filter(({ items }) => items.length > 0);
  if (slots.length > 0) return slots.map((slot) => <TimeSlot key={slot.at} {...slot} />);
  return (
    <EmptyNotice icon={CalendarDays} title={t('reminder.old')}>
      <Button label={t('assistant.step.history')} onPress={() => router.dismissTo('/history')} />
    </EmptyNotice>
  );
}

export function ReminderScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page
      title={t('reminder.title')}
      onBack={goBack}
      footer={<Button kind="tinted" label={t('common.done')} onPress={goBack} />}
    >
      <Loaded query={useCourses()}>{(courses) => <RemindedDoses courses={courses} />}</Loaded>
    </Page>
  );
}
