export { DraftScreen as default } from '../../../../features/scan';
