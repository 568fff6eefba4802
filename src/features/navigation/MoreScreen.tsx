import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Banner, Card, LinkRow, Page } from '../../design';
import { useWording } from '../../i18n';
import { TABS } from './tabs';

const PLACES = ['history', 'dialysis', 'library'] as const;

export function MoreScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page title={t('tab.more')}>
      {PLACES.map((name) => (
        <Card key={name}>
          <LinkRow
            icon={TABS[name].icon}
            title={t(`more.${name}`)}
            subtitle={t(`more.${name}Hint`)}
            onPress={() => router.navigate(TABS[name].href)}
          />
        </Card>
      ))}
      <Card>
        <LinkRow
          icon={Settings}
          title={t('more.settings')}
          subtitle={t('more.settingsHint')}
          onPress={() => router.push('/settings')}
        />
      </Card>
      <Banner body={t('disclaimer.short')} />
    </Page>
  );
}
