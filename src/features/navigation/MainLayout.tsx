import { Stack, router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Reminder } from '../../core/reminders/reminder';
import { useObservable, useRuntime } from '../../runtime';

/** Opens a tapped reminder on top of the current screen, so that nothing typed there is lost. */
function OpenReminder({ reminder }: { reminder: Reminder }): null {
  const { opened } = useRuntime();
  const pathname = usePathname();
  const open = useEffectEvent(({ targetType, targetId: id, doseIds }: Reminder) => {
    if (targetType === 'dose')
      router.navigate({ pathname: '/reminder', params: { doses: doseIds.join(' ') } });
    else if (pathname !== `/session/${id}`) router.push({ pathname: '/session/[id]', params: { id } });
    opened.set(null);
  });
  useEffect(() => open(reminder), [reminder]);
  return null;
}

export function MainLayout(): ReactNode {
  const reminder = useObservable(useRuntime().opened);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {reminder && <OpenReminder reminder={reminder} />}
    </>
  );
}
