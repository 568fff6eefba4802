import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { Card, Page, Text } from '../../design';
import { useWording } from '../../i18n';
import { goBack } from '../../runtime';
import { BackupCard, EraseRow } from '../backup';
import { AboutCard } from './AboutCard';
import { ProfileCard } from './ProfileCard';
import { RemindersCard } from './RemindersCard';

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page title={t('more.settings')} onBack={goBack}>
      <ProfileCard />
      <BackupCard />
      <RemindersCard />
      <AboutCard />
      <Card>
        <EraseRow />
      </Card>
      <Text size="caption" color="muted" center>
        {t('settings.version', { version })}
      </Text>
    </Page>
  );
}
