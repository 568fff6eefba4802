import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useObservable, useRuntime } from '../../runtime';
import { RemindedSession } from '../dialysis';
import { ReminderSheet } from '../today';

export function MainLayout(): ReactNode {
  const { opened } = useRuntime();
  const reminder = useObservable(opened);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {reminder?.targetType === 'dose' && (
        <ReminderSheet doseIds={reminder.doseIds} onClose={() => opened.set(null)} />
      )}
      {reminder?.targetType === 'session' && (
        <RemindedSession id={reminder.targetId} onOpened={() => opened.set(null)} />
      )}
    </>
  );
}
