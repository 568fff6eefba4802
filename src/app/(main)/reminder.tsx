export { ReminderScreen as default } from '../../features/today';
