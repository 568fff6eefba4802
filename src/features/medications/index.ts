export { AddMedicationButton } from './AddMedicationButton';
export { MedicationEditor } from './editor/MedicationEditor';
export { EditMedicationScreen } from './editor/screens';
export type { MedicationForm } from './editor/values';
export { formIcon } from './formIcon';
export { LowStockBanner } from './LowStockBanner';
export { MedicationDetailScreen } from './MedicationDetailScreen';
export { MedicationHeading } from './MedicationHeading';
export { MedicationsScreen } from './MedicationsScreen';
