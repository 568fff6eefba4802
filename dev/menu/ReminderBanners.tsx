import type { ReactNode } from 'react';
import { BUTTON_SETS } from '../../src/services/reminders/reminders';
import type { HeldReminder } from '../../test/standIns/reminders';
import { devReminders } from '../standIns/reminders';
import { usePolled } from './usePolled';

const latest = (): HeldReminder | undefined => devReminders.delivered().at(-1);

function clearTray(): void {
  for (const { id } of devReminders.delivered()) void devReminders.cancel(id);
}

/** The latest delivered reminder, as a phone would show it. */
export function ReminderBanners(): ReactNode {
  const reminder = usePolled(latest);
  if (!reminder) return null;
  const { id, title, body, buttons } = reminder;
  return (
    <section className="dev-banner" aria-label="Notification" dir="auto">
      <button className="dev-banner-text" onClick={() => devReminders.press(id, 'open')}>
        <strong>{title}</strong>
        {body}
      </button>
      <div className="dev-row">
        {buttons &&
          BUTTON_SETS[buttons].map((button) => (
            <button key={button} onClick={() => devReminders.press(id, button)}>
              {devReminders.labels?.[button]}
            </button>
          ))}
        <button aria-label="Clear notifications" onClick={clearTray}>
          ✕
        </button>
      </div>
    </section>
  );
}
