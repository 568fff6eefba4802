export {
  useChangeSettings,
  useMoment,
  useObservable,
  useReminderStatus,
  useRuntime,
  useSettings,
  useWrite,
} from './hooks';
export { MODE_TABS, goBack, useBackUnlessTab } from './navigation';
export { useContent, useCourses, useRecords } from './queries';
export type { Runtime, Work } from './runtime';
