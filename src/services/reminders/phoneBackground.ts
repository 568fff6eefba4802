import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { toReminderResponse } from './phoneReminders';
import type { ReminderResponse } from './reminders';

const REFRESH_TASK = 'refresh';
const BUTTON_TASK = 'reminder-button';
const REFRESH_MINUTES = 4 * 60;

interface BackgroundWork {
  refresh(): Promise<void>;
  respond(response: ReminderResponse): Promise<void>;
}

/** Call while the entry file loads: the system runs these tasks without rendering anything. */
export async function workInBackground(start: () => Promise<BackgroundWork>): Promise<void> {
  TaskManager.defineTask(REFRESH_TASK, async () => {
    await (await start()).refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    if ('actionIdentifier' in data) await (await start()).respond(toReminderResponse(data));
  });

  if (Platform.OS === 'android') await Notifications.registerTaskAsync(BUTTON_TASK);
  await BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES });
}
