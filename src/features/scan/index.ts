export { AddMedicationScreen } from './prescription/AddMedicationScreen';
export { DraftScreen } from './prescription/DraftScreen';
export { PrescriptionLayout } from './prescription/PrescriptionLayout';
export { PrescriptionScreen } from './prescription/PrescriptionScreen';
export { ScheduleScreen } from './schedule/ScheduleScreen';
