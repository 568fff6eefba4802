export { DialysisScreen } from './DialysisScreen';
