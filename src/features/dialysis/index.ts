export { AddSessionButton, SessionListActions } from './AddSessionButton';
export { EditSessionScreen, NewSessionScreen } from './editor/screens';
export { SessionList } from './list/SessionList';
export { TodaySessions } from './today/TodaySessions';
export { openSession } from './openSession';
