export { DialysisScreen as default } from '../../../features/reports';
