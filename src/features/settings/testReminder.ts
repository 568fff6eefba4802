import type { Runtime } from '../../runtime';
import { DENIED } from '../../services/reminders/reminders';

const DELAY_MS = 5000;

/** False when notifications are not allowed. */
export async function sendTestReminder({ services, wording }: Runtime): Promise<boolean> {
  const { t } = wording.get();
  const text = { title: t('reminder.neutralTitle'), body: t('settings.testBody') };
  // A dose's notification id is its time alone, so a test sent as a dose could replace a real reminder.
  return (
    (await services.scheduler.schedule('session', 'test', services.clock.now() + DELAY_MS, text)) !== DENIED
  );
}
