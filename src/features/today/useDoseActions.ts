import type { AgendaItem } from '../../core/doses/agenda';
import { SNOOZE_MINUTES } from '../../core/doses/log';
import { logDoses, snoozeDoses, undoDoses } from '../../db/doseLog';
import { useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useWrite, type Work } from '../../runtime';

export type DoseActions = Record<'take' | 'skip' | 'undo' | 'snooze', () => Promise<void>>;

/** Each action is one write, announced to screen readers. */
export function useDoseActions(items: readonly AgendaItem[]): DoseActions {
  const { t, format } = useWording();
  const write = useWrite();
  const notices = useNotices();
  const ids = items.map(({ dose }) => dose.id);

  async function act(work: Work<void>, status: string): Promise<void> {
    const name = format.list(items.map(({ course }) => course.medication.name));
    if (await write(work)) notices.announce(t('dose.announced', { name, status }));
  }

  return {
    take: () => act((db, moment) => logDoses(db, ids, 'taken', moment), t('dose.status.taken')),
    skip: () => act((db, moment) => logDoses(db, ids, 'skipped', moment), t('dose.status.skipped')),
    undo: () => act((db, moment) => undoDoses(db, ids, moment), t('dose.undone')),
    snooze: () =>
      act((db, moment) => snoozeDoses(db, ids, moment), t('dose.snoozed', { minutes: SNOOZE_MINUTES })),
  };
}
