export { ReminderSheet } from './ReminderSheet';
export { TodayScreen } from './TodayScreen';
