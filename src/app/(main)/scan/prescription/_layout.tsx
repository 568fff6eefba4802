export { PrescriptionLayout as default } from '../../../../features/scan';
