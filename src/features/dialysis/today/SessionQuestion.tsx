import { useFocusEffect } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useCallback, useState, type ReactNode } from 'react';
import type { Session, SessionStatus } from '../../../core/dialysis/session';
import { setSessionStatus } from '../../../db/sessionsChanges';
import { Button, CardHeading, Divider, Row, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment, useWrite } from '../../../runtime';
import { openSession } from '../openSession';
import { sessionText } from '../sessionText';

/** Asks about the latest session that ended unlogged. The answer stays in view, so a second tap cannot log another. */
export function SessionQuestion({ waiting }: { waiting: Session[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const write = useWrite();
  const notices = useNotices();
  const [answered, setAnswered] = useState<Session | null>(null);
  useFocusEffect(useCallback(() => () => setAnswered(null), []));

  const latest = waiting.at(-1);
  const endedSince = answered && latest && latest.scheduledStart > answered.scheduledStart;
  const session = (!endedSince && answered) || latest;
  if (!session) return null;
  const isAnswered = session === answered;

  const answer = async (status: SessionStatus): Promise<void> => {
    const undoing = status === 'planned';
    if (!undoing) setAnswered({ ...session, status });
    const done = await write((db, { now }) => setSessionStatus(db, session.id, status, now));
    if (done) notices.announce(undoing ? t('dose.undone') : t(`dialysis.status.${status}`));
    if (undoing ? done : !done) setAnswered(null);
  };

  return (
    <>
      <CardHeading
        icon={ClipboardCheck}
        tone={session.status === 'completed' ? 'good' : 'caution'}
        title={isAnswered ? t(`dialysis.status.${session.status}`) : t('dialysis.today.question')}
        subtitle={sessionText(session, moment, wording)}
      />
      <Row wrap>
        {!isAnswered && <Button grow compact label={t('common.done')} onPress={() => answer('completed')} />}
        <Button
          grow
          compact
          kind="tinted"
          label={t('dialysis.today.addReadings')}
          onPress={() => openSession(session.id)}
        />
        <Button
          grow
          compact
          kind="tinted"
          label={t(isAnswered ? 'common.undo' : 'dialysis.status.missed')}
          onPress={() => answer(isAnswered ? 'planned' : 'missed')}
        />
        {isAnswered && waiting.some(({ id }) => id !== session.id) && (
          <Button grow compact label={t('common.continue')} onPress={() => setAnswered(null)} />
        )}
      </Row>
      <Divider />
    </>
  );
}
