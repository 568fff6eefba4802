import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Opens the session of a tapped reminder on top of the current screen, so that nothing typed there is lost. */
export function RemindedSession({ id, onOpened }: { id: string; onOpened(): void }): null {
  const pathname = usePathname();
  const open = useEffectEvent(() => {
    if (pathname !== `/session/${id}`) router.push({ pathname: '/session/[id]', params: { id } });
    onOpened();
  });
  useEffect(() => open(), [id]);
  return null;
}
