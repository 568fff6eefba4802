import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import type { Session } from '../../../core/dialysis/session';
import { setSessionStatus } from '../../../db/sessionsChanges';
import { Button, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import { useWrite } from '../../../runtime';

/** Completes every session in `sessions` that has `notLogged` set. Renders nothing when there is none. */
export function CompleteUnloggedButton({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useWording();
  const write = useWrite();
  const notices = useNotices();
  const unloggedSessions = sessions.filter(({ notLogged }) => notLogged);
  if (unloggedSessions.length === 0) return null;

  async function completeSessions(): Promise<void> {
    const isSaved = await write(async (db, { now }) => {
      for (const { id } of unloggedSessions) await setSessionStatus(db, id, 'completed', now);
    });
    if (isSaved) notices.announce(t('dialysis.status.completed'));
  }

  return (
    <Button
      compact
      kind="tinted"
      icon={CheckCheck}
      label={t('dialysis.list.completeUnlogged')}
      onPress={completeSessions}
    />
  );
}
