export { ScheduleScreen as default } from '../../../features/scan';
