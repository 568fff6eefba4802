import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationIdOf } from '../../core/reminders/reminder';
import { permissionOf } from './permissionOf';
import {
  BUTTON_SETS,
  DENIED,
  REMINDER_BUTTONS,
  type NotificationCenter,
  type Permission,
  type ReminderResponse,
  type ReminderScheduler,
} from './reminders';

const CHANNEL = 'reminders';
const ANDROID_14 = 34;
// Android drops a date that has just passed, and iOS refuses it.
const MARGIN_MS = 2000;

/** Android lets a person switch off one channel, and still reports the app's notifications as allowed. */
async function channelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permission(): Promise<Permission> {
  return permissionOf(await Notifications.getPermissionsAsync(), await channelOff());
}

export function toReminderResponse({
  notification,
  actionIdentifier,
}: Notifications.NotificationResponse): ReminderResponse {
  const action = REMINDER_BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { notificationId: notification.request.identifier, action };
}

export const phoneScheduler: ReminderScheduler = {
  async schedule(targetType, targetId, fireAt, { title, body, buttons }) {
    if ((await permission()) !== 'granted') return DENIED;
    return Notifications.scheduleNotificationAsync({
      identifier: notificationIdOf({ targetType, targetId, fireAt }),
      content: {
        title,
        body,
        sound: true,
        interruptionLevel: 'timeSensitive',
        ...(buttons && { categoryIdentifier: buttons }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(fireAt, Date.now() + MARGIN_MS),
        channelId: CHANNEL,
      },
    });
  },
  async cancel(notificationId) {
    await Notifications.cancelScheduledNotificationAsync(notificationId);
    await Notifications.dismissNotificationAsync(notificationId);
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

export const phoneNotifications: NotificationCenter = {
  permission,
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  async setLabels(labels) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
    // iOS runs no task for a button, so there it has to open the app.
    const options = { opensAppToForeground: Platform.OS === 'ios' };
    for (const [category, buttons] of Object.entries(BUTTON_SETS)) {
      const actions = buttons.map((button) => ({ identifier: button, buttonTitle: labels[button], options }));
      await Notifications.setNotificationCategoryAsync(category, actions);
    }
  },
  onResponse(listener) {
    const report = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(toReminderResponse(response));
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    Notifications.addNotificationResponseReceivedListener(report);
  },
};

export function showRemindersInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
