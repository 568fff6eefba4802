import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { MINUTE } from '../../core/time';
import type { Clock, Device } from './system';

export const phoneClock: Clock = {
  now: () => Date.now(),
  // Read anew each time: Hermes can keep the old zone while the app stays alive.
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  onMinute(listener) {
    setTimeout(
      () => {
        phoneClock.onMinute(listener);
        listener();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  },
};

export const phoneDevice: Device = {
  locale() {
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      tags: getLocales().map(({ languageTag }) => languageTag),
      // The system counts from Sunday.
      firstWeekday: firstWeekday === null ? null : firstWeekday - 1 || 7,
      uses24Hours: uses24hourClock,
    };
  },
  newId: () => randomUUID(),
  onForeground(listener) {
    AppState.addEventListener('change', (state) => state === 'active' && listener());
  },
};
