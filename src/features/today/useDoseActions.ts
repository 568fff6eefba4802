import { startTransition } from 'react';
import type { AgendaItem } from '../../core/doses/agenda';
import type { DoseStatus } from '../../core/doses/dose';
import { SNOOZE_MINUTES } from '../../core/doses/log';
import { logDoses, snoozeDoses, undoDoses } from '../../db/doseLog';
import { useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useWrite, type Work } from '../../runtime';

export type DoseActions = Record<'take' | 'skip' | 'undo' | 'snooze', () => void>;

/** Shows doses with a status while it is being saved. If the save fails they go back. */
export type Foresee = (change: { ids: string[]; status: DoseStatus }) => void;

/** Each action is one write, announced to screen readers once it is saved. */
export function useDoseActions(items: readonly AgendaItem[], foresee: Foresee): DoseActions {
  const { t, format } = useWording();
  const write = useWrite();
  const notices = useNotices();
  const ids = items.map(({ dose }) => dose.id);

  function act(work: Work<void>, outcome: string, status?: DoseStatus): void {
    const name = format.list(items.map(({ course }) => course.medication.name));
    startTransition(async () => {
      if (status) foresee({ ids, status });
      if (await write(work)) notices.announce(t('dose.announced', { name, status: outcome }));
    });
  }

  const log = (status: 'taken' | 'skipped'): void =>
    act((db, moment) => logDoses(db, ids, status, moment), t(`dose.status.${status}`), status);
  return {
    take: () => log('taken'),
    skip: () => log('skipped'),
    undo: () => act((db, moment) => undoDoses(db, ids, moment), t('dose.undone'), 'pending'),
    snooze: () =>
      act((db, moment) => snoozeDoses(db, ids, moment), t('dose.snoozed', { minutes: SNOOZE_MINUTES })),
  };
}
