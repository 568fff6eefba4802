export { ReminderBanner } from './Banners';
export { ReminderSheet } from './ReminderSheet';
export { TodayScreen } from './TodayScreen';
