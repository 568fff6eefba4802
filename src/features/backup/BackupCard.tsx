import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Card, CardHeading, Column } from '../../design';
import { useWording } from '../../i18n';
import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';
import { LastExport } from './LastExport';

export function BackupCard(): ReactNode {
  const { t } = useWording();
  return (
    <Card>
      <CardHeading icon={Archive} title={t('backup.title')} />
      <LastExport />
      <Column>
        <ExportButton />
        <ImportButton label={t('backup.import')} />
      </Column>
    </Card>
  );
}
