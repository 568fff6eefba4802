import { createContext, use, useSyncExternalStore } from 'react';
import type { Settings } from '../core/settings';
import type { Moment } from '../core/time';
import { useNotices } from '../design';
import { useWording } from '../i18n';
import type { Observable } from './observable';
import type { ReminderStatus } from './reminders/sync';
import type { Runtime, Work } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider');
  return runtime;
}

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

export function useSettings(): Settings {
  return useObservable(useRuntime().settings);
}

export function useMoment(): Moment {
  return useObservable(useRuntime().moment);
}

export function useReminderStatus(): ReminderStatus {
  return useObservable(useRuntime().reminders.status);
}

/** Turns a save into whether it worked, and tells the person when it did not. */
function useOutcome(): (save: Promise<unknown>) => Promise<boolean> {
  const notices = useNotices();
  const { t } = useWording();
  return (save) =>
    save.then(
      () => true,
      () => {
        notices.fail(t('common.saveFailed'));
        return false;
      },
    );
}

export function useWrite(): (work: Work<unknown>) => Promise<boolean> {
  const runtime = useRuntime();
  const outcome = useOutcome();
  return (work) => outcome(runtime.write(work));
}

export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const runtime = useRuntime();
  const outcome = useOutcome();
  return (changes) => outcome(runtime.changeSettings(changes));
}
