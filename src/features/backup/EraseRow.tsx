import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, Checkbox, Divider, LinkRow, Sheet, Text, useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useRuntime } from '../../runtime';
import { eraseEverything } from './actions';
import { ExportButton } from './ExportButton';
import { LastExport } from './LastExport';

function EraseSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWording();
  const runtime = useRuntime();
  const notices = useNotices();
  const [sure, setSure] = useState(false);
  const erase = (): Promise<void> =>
    eraseEverything(runtime).then(
      () => notices.confirm(runtime.wording.get().t('erase.done')),
      () => notices.fail(t('erase.failed')),
    );
  return (
    <Sheet title={t('erase.title')} onClose={onClose}>
      <Text color="muted">{t('erase.body')}</Text>
      <LastExport />
      <ExportButton kind="tinted" />
      <Divider />
      <Checkbox label={t('erase.sure')} value={sure} onChange={setSure} />
      <Button kind="danger" label={t('erase.confirm')} disabled={!sure} onPress={erase} />
    </Sheet>
  );
}

export function EraseRow(): ReactNode {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <LinkRow icon={Trash} tone="danger" title={t('erase.title')} onPress={() => setAsking(true)} />
      {asking && <EraseSheet onClose={() => setAsking(false)} />}
    </>
  );
}
