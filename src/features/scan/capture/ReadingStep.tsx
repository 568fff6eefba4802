import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Column, corner, Page, Row, Text, themed } from '../../../design';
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
  const { t, format } = useWording();
  const { Host } = useRuntime().services.scanner.recognizer;
  const styles = useStyles();
  const percent = Math.round(100 * progress);
  return (
    <Page
      title={title}
      onBack={onCancel}
      footer={<Button kind="tinted" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card>
        <PhotoFrame photo={photo} />
        <Column
          accessible
          role="progressbar"
          aria-label={t('scan.reading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Row spread>
            <Text weight="bold">{t('scan.reading')}</Text>
            <Text color="muted">{format.percent(percent)}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        </Column>
      </Card>
      {Host && <Host />}
    </Page>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: corner.pill, backgroundColor: colors.mutedTint },
  done: { height: 8, minWidth: 8, borderRadius: corner.pill, backgroundColor: colors.accent },
}));
