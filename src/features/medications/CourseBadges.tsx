import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import type { Course } from '../../core/doses/course';
import { cyclePlace } from '../../core/medications/schedule';
import { Badge, Row } from '../../design';
import { cycleText, useWording } from '../../i18n';
import { useMoment } from '../../runtime';
import { nextDoseText } from './courseText';

export function CourseBadges({ course }: { course: Course }): ReactNode {
  const wording = useWording();
  const moment = useMoment();
  const place = cyclePlace(course.medication, moment.today);
  return (
    <Row wrap>
      <Badge icon={Clock} label={nextDoseText(course, moment, wording)} />
      {place && <Badge tone="muted" icon={RefreshCw} label={cycleText(place, wording)} />}
      {!course.medication.remindersOn && (
        <Badge tone="muted" icon={BellOff} label={wording.t('medication.remindersOff')} />
      )}
    </Row>
  );
}
