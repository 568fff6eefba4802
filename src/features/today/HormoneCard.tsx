import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { soonestDose, type Course } from '../../core/doses/course';
import { dateAt, daysBetween } from '../../core/time';
import { Badge, CardHeading, Row, TapCard, Text } from '../../design';
import { medicationTitle, useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';
import { formIcon } from '../medications';

/** The next injection or patch change. */
export function HormoneCard({ courses }: { courses: Course[] }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const next = soonestDose(
    courses.filter(({ medication }) => ['injection', 'patch'].includes(medication.form)),
    moment,
  );
  const medication = next?.medications[0];
  if (!next || !medication) return null;

  const title = t(medication.form === 'patch' ? 'today.nextPatch' : 'today.nextInjection');
  const names = format.list(next.medications.map((one) => medicationTitle(one, wording)));
  const when = whenText(next.at, moment, wording);
  const days = daysBetween(moment.today, dateAt(next.at, moment.zone));
  return (
    <TapCard
      label={format.list([title, names, when])}
      onPress={() => router.navigate({ pathname: '/medication/[id]', params: { id: medication.id } })}
    >
      <CardHeading icon={formIcon(medication.form)} title={title} subtitle={names} />
      <Row spread wrap>
        <Text size="heading" color="accent">
          {when}
        </Text>
        {days > 1 && <Badge label={t('common.inDays', { count: days })} />}
      </Row>
    </TapCard>
  );
}
