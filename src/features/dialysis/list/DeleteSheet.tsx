import type { ReactNode } from 'react';
import type { Scope } from '../../../core/dialysis/series';
import type { Session } from '../../../core/dialysis/session';
import { isLogged } from '../../../core/dialysis/status';
import { deletableAfter, deleteSession } from '../../../db/sessionsChanges';
import { Button, Column, Loaded, Sheet, Text, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment, useRecords, useWrite } from '../../../runtime';
import { sessionText } from '../sessionText';

export function DeleteSheet({ session, onClose }: { session: Session; onClose(): void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const write = useWrite();
  const notices = useNotices();
  const query = useRecords(
    ['deletableAfter', session.id],
    async (db) => (await deletableAfter(db, session)).length,
  );

  async function remove(scope: Scope): Promise<void> {
    if (!(await write((db, { now }) => deleteSession(db, session.id, scope, now)))) return;
    notices.confirm(t('dialysis.deleted'));
    onClose();
  }

  return (
    <Sheet title={t('dialysis.deleteTitle')} onClose={onClose}>
      <Text weight="bold">{sessionText(session, moment, wording)}</Text>
      {isLogged(session) && <Text color="muted">{t('dialysis.deleteLogged')}</Text>}
      <Loaded query={query}>
        {(count) => (
          <>
            {count > 0 && <Text color="muted">{t('dialysis.scope.deleteBody', { count })}</Text>}
            <Column>
              <Button
                kind="danger"
                label={t(count > 0 ? 'dialysis.scope.one' : 'common.delete')}
                onPress={() => remove('one')}
              />
              {count > 0 && (
                <Button
                  kind="dangerTinted"
                  label={t('dialysis.scope.following')}
                  onPress={() => remove('following')}
                />
              )}
              <Button kind="tinted" label={t('common.cancel')} onPress={onClose} />
            </Column>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
