import { planReminders, stillWaiting } from '../../core/reminders/plan';
import { notificationIdOf, type Reminder } from '../../core/reminders/reminder';
import { momentAt, type Instant } from '../../core/time';
import { loadCourses } from '../../db/courses';
import type { Database } from '../../db/database';
import { sessionsToRemind, startedSessions } from '../../db/plannedSessions';
import { forgetReminders, recordReminders, recordedReminders } from '../../db/reminders';
import type { Permission } from '../../services/reminders/reminders';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences';
import { reminderLabels, reminderText } from './text';

export interface ReminderStatus {
  permission: Permission;
  /** The time of the last pending reminder. */
  reach: Instant | null;
  /** The system refused to set at least one. */
  failed: boolean;
}

const fingerprint = (reminder: Reminder): string =>
  `${notificationIdOf(reminder)} ${reminder.doseIds.join()}`;

/**
 * Makes the phone's notifications match the plan. It cancels only what left the plan and schedules the rest
 * again, because Android can lose alarms without telling and an interrupted run must not leave the phone silent.
 */
export async function syncReminders(
  database: Database,
  services: Services,
  preferences: Preferences,
): Promise<ReminderStatus> {
  const { clock, notifications, scheduler } = services;
  const wording = preferences.wording.get();
  const { showNames } = preferences.settings.get();
  await notifications.setLabels(reminderLabels(wording));
  const permission = await notifications.permission();

  const moment = momentAt(clock.now(), clock.zone());
  const { courses, sessions, recorded } = await database.read(async (db) => ({
    courses: await loadCourses(db, moment),
    sessions: [...(await startedSessions(db, moment.now)), ...(await sessionsToRemind(db, moment.now))],
    recorded: await recordedReminders(db),
  }));
  const plan = permission === 'granted' ? planReminders(courses, sessions, recorded, moment) : [];

  const planned = new Set(plan.map(notificationIdOf));
  const gone = recorded.filter((reminder) =>
    reminder.fireAt > moment.now
      ? !planned.has(notificationIdOf(reminder))
      : !stillWaiting(reminder, courses, sessions),
  );
  for (const reminder of gone) await scheduler.cancel(notificationIdOf(reminder));

  // Recorded before it is scheduled, so that no notification is ever untracked.
  const known = new Set(recorded.map(fingerprint));
  const fresh = plan.filter((reminder) => !known.has(fingerprint(reminder)));
  if (gone.length + fresh.length > 0) {
    await database.transact(async (db) => {
      await forgetReminders(db, gone);
      await recordReminders(db, fresh);
    });
  }

  const results = await Promise.allSettled(
    plan.map((reminder) => {
      const text = reminderText(reminder, showNames, moment.zone, wording);
      return scheduler.schedule(reminder.targetType, reminder.targetId, reminder.fireAt, text);
    }),
  );
  return {
    permission,
    reach: plan.at(-1)?.fireAt ?? null,
    failed: results.some(({ status }) => status === 'rejected'),
  };
}
