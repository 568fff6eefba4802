import type { ReactNode } from 'react';
import { Button, Card, Page, ProgressBar } from '../../../design';
import { useWording } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import type { Photo } from '../../../services/scanner/scanner';
import { PhotoFrame } from './PhotoView';

interface Props {
  title: string;
  photo?: Photo;
  progress: number;
  onCancel(): void;
}

export function ReadingStep({ title, photo, progress, onCancel }: Props): ReactNode {
  const { t } = useWording();
  const { Host } = useRuntime().services.scanner.recognizer;
  return (
    <Page
      title={title}
      onBack={onCancel}
      footer={<Button kind="tinted" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card>
        <PhotoFrame photo={photo} />
        <ProgressBar label={t('scan.reading')} share={progress} />
      </Card>
      {Host && <Host />}
    </Page>
  );
}
