export { AdherenceFigures } from './AdherenceFigures';
export { DoseBadge } from './DoseBadge';
export { DoseLogSheet } from './DoseLogSheet';
export { DoseRow } from './DoseRow';
export { HistoryScreen } from './HistoryScreen';
