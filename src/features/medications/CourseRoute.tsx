import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Course } from '../../core/doses/course';
import { EmptyNotice, Loaded, Page } from '../../design';
import { useWording } from '../../i18n';
import { goBack, useCourses } from '../../runtime';

/** Finds the medication that the route names. */
export function CourseRoute({ children }: { children(course: Course): ReactNode }): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourses();
  const course = query.data?.find(({ medication }) => medication.id === id);
  if (course) return children(course);
  return (
    <Page title={t('medication.listTitle')} onBack={goBack}>
      <Loaded query={query}>
        {() => <EmptyNotice icon={SearchX} title={t('medication.deleted')} body={t('medication.logsKept')} />}
      </Loaded>
    </Page>
  );
}
