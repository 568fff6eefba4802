import type { ReactNode } from 'react';
import { CourseRoute } from '../CourseRoute';
import { MedicationEditor } from './MedicationEditor';

export function EditMedicationScreen(): ReactNode {
  return <CourseRoute>{({ medication }) => <MedicationEditor medication={medication} />}</CourseRoute>;
}
