export { ReminderBanner } from './Banners';
export { ReminderScreen } from './ReminderScreen';
export { TodayScreen } from './TodayScreen';
