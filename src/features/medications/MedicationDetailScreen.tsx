import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { Course } from '../../core/doses/course';
import { Button, Card, CardHeading, Column, Page, Row, Text } from '../../design';
import {
  amountText,
  formText,
  medicationTitle,
  scheduleSpanText,
  scheduleText,
  useWording,
} from '../../i18n';
import { goBack } from '../../runtime';
import { CourseBadges } from './CourseBadges';
import { CourseRoute } from './CourseRoute';
import { DeleteMedicationButton } from './DeleteMedicationButton';
import { formIcon } from './formIcon';
import { MedicationHistory } from './MedicationHistory';
import { RefillButton } from './RefillButton';
import { StockLine } from './StockLine';

function Detail({ course }: { course: Course }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { medication } = course;
  const { id, form, doseAmount, doseUnit, notes } = medication;
  return (
    <Page title={medicationTitle(medication, wording)} subtitle={formText(form, wording)} onBack={goBack}>
      <Card>
        <CardHeading
          icon={formIcon(form)}
          title={t('medication.eachDose', { amount: amountText(doseAmount, doseUnit, wording) })}
        />
        <Column gap="xs">
          <Text weight="semibold">{scheduleText(medication, wording)}</Text>
          <Text size="caption" color="muted">
            {scheduleSpanText(medication, wording)}
          </Text>
        </Column>
        <CourseBadges course={course} />
        {notes ? <Text color="muted">{notes}</Text> : null}
        <Row wrap>
          <Button
            grow
            compact
            kind="tinted"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.navigate({ pathname: '/medication/[id]/edit', params: { id } })}
          />
          <DeleteMedicationButton medication={medication} />
        </Row>
      </Card>
      <Card>
        <CardHeading icon={Package} title={t('stock.title')}>
          <RefillButton medication={medication} />
        </CardHeading>
        <StockLine course={course} />
      </Card>
      <MedicationHistory medication={medication} />
    </Page>
  );
}

export function MedicationDetailScreen(): ReactNode {
  return <CourseRoute>{(course) => <Detail course={course} />}</CourseRoute>;
}
