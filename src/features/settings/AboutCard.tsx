import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { Banner, Card, Divider, LinkRow, Text, useNotices } from '../../design';
import { useWording } from '../../i18n';
import { useRuntime } from '../../runtime';
import { SheetRow } from './SheetRow';

/** A store never says whether its prompt appeared, so unless its page opened the row answers itself. */
function RateRow(): ReactNode {
  const { t } = useWording();
  const notices = useNotices();
  const { rating } = useRuntime().services;
  const [thanked, setThanked] = useState(false);

  async function rate(): Promise<void> {
    if (await rating.rate().catch(() => false)) return;
    notices[thanked ? 'confirm' : 'announce'](t('settings.rateThanks'));
    setThanked(true);
  }

  return (
    <>
      <LinkRow icon={Star} title={t('settings.rate')} onPress={rate} />
      {thanked && <Banner body={t('settings.rateThanks')} />}
    </>
  );
}

export function AboutCard(): ReactNode {
  const { t } = useWording();
  return (
    <Card>
      <RateRow />
      <Divider />
      <LinkRow icon={ShieldCheck} title={t('privacy.title')} onPress={() => router.push('/privacy')} />
      <Divider />
      <SheetRow icon={Stethoscope} title={t('disclaimer.title')}>
        <Text>{t('disclaimer.full')}</Text>
      </SheetRow>
    </Card>
  );
}
