import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import type { Course } from '../../core/doses/course';
import {
  AfterPaint,
  Divider,
  EmptyNotice,
  Loaded,
  Page,
  TapCard,
  themed,
  useArrows,
  useColors,
} from '../../design';
import { medicationTitle, scheduleText, useWording } from '../../i18n';
import { useCourses, useMoment } from '../../runtime';
import { AddMedicationButton } from './AddMedicationButton';
import { CourseBadges } from './CourseBadges';
import { nextDoseText, supplyText } from './courseText';
import { MedicationHeading } from './MedicationHeading';
import { StockLine } from './StockLine';

function MedicationCard({ course }: { course: Course }): ReactNode {
  const wording = useWording();
  const moment = useMoment();
  const { Forward } = useArrows();
  const { medication } = course;
  const spoken = [
    medicationTitle(medication, wording),
    nextDoseText(course, moment, wording),
    supplyText(course, moment, wording),
  ];
  return (
    <TapCard
      label={wording.format.list(spoken.filter((part) => part !== null))}
      style={useStyles().card}
      onPress={() => router.navigate({ pathname: '/medication/[id]', params: { id: medication.id } })}
    >
      <MedicationHeading medication={medication} detail={scheduleText(medication, wording)}>
        <Forward size={20} color={useColors().muted} />
      </MedicationHeading>
      <CourseBadges course={course} />
      <Divider />
      <StockLine course={course} />
    </TapCard>
  );
}

export function MedicationsScreen(): ReactNode {
  const { t } = useWording();
  const query = useCourses();
  return (
    <Page
      title={t('medication.listTitle')}
      actions={query.data?.length !== 0 && <AddMedicationButton iconOnly />}
    >
      <Loaded query={query}>
        {(courses) =>
          courses.length > 0 ? (
            courses.map((course, index) => (
              <AfterPaint key={course.medication.id} when={index > 3}>
                <MedicationCard course={course} />
              </AfterPaint>
            ))
          ) : (
            <EmptyNotice icon={Pill} title={t('medication.emptyTitle')} body={t('medication.emptyBody')}>
              <AddMedicationButton />
            </EmptyNotice>
          )
        }
      </Loaded>
    </Page>
  );
}

const useStyles = themed(() => ({ card: { gap: 12 } }));
