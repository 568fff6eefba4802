export { BackupCard } from './BackupCard';
export { EraseRow } from './EraseRow';
export { ImportButton } from './ImportButton';
