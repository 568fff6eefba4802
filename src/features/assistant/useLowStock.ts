import { toRefill } from '../../core/doses/course';
import type { Medication } from '../../core/medications/medication';
import { useCourses, useMoment } from '../../runtime';

export function useLowStock(): Medication[] {
  const { today } = useMoment();
  const { data: courses = [] } = useCourses();
  return toRefill(courses, today);
}
