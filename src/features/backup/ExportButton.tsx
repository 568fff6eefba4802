import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button, ProgressBar, useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useRuntime } from '../../runtime';
import { exportBackup } from './actions';
import { drawn } from './drawn';

export function ExportButton({ kind }: { kind?: 'tinted' }): ReactNode {
  const { t } = useWording();
  const runtime = useRuntime();
  const notices = useNotices();
  const [share, setShare] = useState<number | null>(null);

  async function run(): Promise<void> {
    setShare(0);
    await exportBackup(runtime, drawn(setShare)).catch(() => notices.fail(t('backup.exportFailed')));
    setShare(null);
  }

  if (share !== null) return <ProgressBar label={t('backup.exporting')} share={share} />;
  return <Button kind={kind} icon={Share} label={t('backup.export')} onPress={run} />;
}
