import type { Permission } from './reminders';

interface SystemAnswer {
  status: 'granted' | 'denied' | 'undetermined';
  granted: boolean;
  canAskAgain: boolean;
}

/**
 * From Android 13, `status` is "denied" before the first question, and `granted` ignores whether the app's
 * notifications are switched on.
 */
export function permissionOf(
  { status, granted, canAskAgain }: SystemAnswer,
  channelOff: boolean,
): Permission {
  if (status === 'granted') return channelOff ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'notAsked' : 'denied';
}
