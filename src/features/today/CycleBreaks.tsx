import type { ReactNode } from 'react';
import type { Course } from '../../core/doses/course';
import { cyclePlace } from '../../core/medications/schedule';
import { Card } from '../../design';
import { cycleText, useWording } from '../../i18n';
import { useMoment } from '../../runtime';
import { MedicationHeading } from '../medications';

/** The cycles that are in their off days, so that a missing dose is not a worry. */
export function CycleBreaks({ courses }: { courses: Course[] }): ReactNode {
  const wording = useWording();
  const { today } = useMoment();
  return courses.map(({ medication }) => {
    const place = cyclePlace(medication, today);
    if (place?.phase !== 'off') return null;
    return (
      <Card key={medication.id}>
        <MedicationHeading medication={medication} detail={cycleText(place, wording)} />
      </Card>
    );
  });
}
