import { needsRefill } from '../../core/doses/course';
import type { Medication } from '../../core/medications/medication';
import { useCourses, useMoment } from '../../runtime';

export function useLowStock(): Medication[] {
  const { today } = useMoment();
  const courses = useCourses().data ?? [];
  return courses.map(({ medication }) => medication).filter((medication) => needsRefill(medication, today));
}
