import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Banner, Button, ProgressBar, Sheet, Text } from '../../design';
import { useWording } from '../../i18n';
import { ImportChoice } from './ImportChoice';
import type { ImportFlow } from './useImport';

/** One sheet for every step, since iOS cannot open one while another closes. It stays open while work runs. */
export function ImportSheet({ flow: { step, pick, accept, close } }: { flow: ImportFlow }): ReactNode {
  const { t } = useWording();
  if (!step) return null;
  const working = 'share' in step;
  return (
    <Sheet
      title={t(step.name === 'refused' ? 'backup.refused.title' : 'backup.import')}
      onClose={() => working || close()}
    >
      {working && <ProgressBar label={t(`backup.${step.name}`)} share={step.share} />}
      {step.name === 'choosing' && (
        <ImportChoice offer={step.offer} onChoose={(way) => accept(step.offer, way)} />
      )}
      {step.name === 'refused' && (
        <>
          <Banner tone="danger" icon={FileX} title={step.reason.where} body={step.reason.cause} />
          <Text color="muted">{t('backup.refused.unchanged')}</Text>
          <Button label={t('backup.refused.another')} onPress={pick} />
        </>
      )}
    </Sheet>
  );
}
