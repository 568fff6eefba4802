import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Banner, Card, CardHeading, Page, Text } from '../../design';
import { useWording } from '../../i18n';
import { goBack } from '../../runtime';

const TOPICS = [
  ['stored', Smartphone],
  ['shared', Share],
  ['photos', Camera],
  ['lockScreen', Bell],
  ['system', Cloud],
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page title={t('privacy.title')} onBack={goBack}>
      <Banner tone="good" icon={ShieldCheck} title={t('privacy.promise')} body={t('onboarding.private')} />
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic}>
          <CardHeading icon={icon} title={t(`privacy.${topic}`)} />
          <Text color="muted">{t(`privacy.${topic}Body`)}</Text>
        </Card>
      ))}
    </Page>
  );
}
