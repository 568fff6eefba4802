export { PrescriptionScreen as default } from '../../../../features/scan';
