import { useState } from 'react';
import type { Backup } from '../../core/backup/backup';
import { tallyPhone, type PhoneTally } from '../../db/backupImport';
import { useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useRuntime } from '../../runtime';
import { importBackup, openBackup, type ImportWay } from './actions';
import { drawn } from './drawn';
import { refusalText, type RefusalText } from './refusalText';

export interface Offer {
  fileName: string;
  backup: Backup;
  onPhone: PhoneTally;
}

export type ImportStep =
  | { name: 'checking' | 'importing'; share: number }
  | { name: 'choosing'; offer: Offer }
  | { name: 'refused'; reason: RefusalText };

export interface ImportFlow {
  step: ImportStep | null;
  pick(): Promise<void>;
  accept(offer: Offer, way: ImportWay): Promise<void>;
  close(): void;
}

export function useImport(onImported?: () => unknown): ImportFlow {
  const runtime = useRuntime();
  const wording = useWording();
  const notices = useNotices();
  const [step, setStep] = useState<ImportStep | null>(null);

  async function offerFile(): Promise<void> {
    const file = await runtime.services.files.pick();
    if (!file) return;
    const progress = drawn((share) => setStep({ name: 'checking', share }));
    await progress(0);
    const backup = await openBackup(runtime, file, progress);
    const onPhone = await runtime.read((db) => tallyPhone(db, backup.exportedAt));
    setStep({ name: 'choosing', offer: { fileName: file.name, backup, onPhone } });
  }

  function refuse(error: unknown): void {
    setStep({ name: 'refused', reason: refusalText(error, runtime.moment.get().zone, wording) });
  }

  async function accept(offer: Offer, way: ImportWay): Promise<void> {
    const progress = drawn((share) => setStep({ name: 'importing', share }));
    await progress(0);
    await importBackup(runtime, offer.backup, way, progress).then(
      () => {
        setStep(null);
        // The file may have changed the language.
        notices.confirm(runtime.wording.get().t('backup.imported'));
        onImported?.();
      },
      () => {
        setStep({ name: 'choosing', offer });
        notices.fail(wording.t('common.saveFailed'));
      },
    );
  }

  return { step, pick: () => offerFile().catch(refuse), accept, close: () => setStep(null) };
}
