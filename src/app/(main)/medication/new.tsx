export { AddMedicationScreen as default } from '../../../features/scan';
