import Languages from 'lucide-react-native/icons/languages';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { APPEARANCES } from '../../core/settings';
import { Card, Divider, Labelled, Segments } from '../../design';
import { LANGUAGE_NAMES, useWording } from '../../i18n';
import { useChangeSettings, useSettings } from '../../runtime';
import { LanguageChoices } from './LanguageChoices';
import { ModeChoices } from './ModeChoices';
import { SheetRow } from './SheetRow';

export function ProfileCard(): ReactNode {
  const { t } = useWording();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Card>
      <SheetRow icon={Languages} title={t('settings.language')} subtitle={LANGUAGE_NAMES[settings.language]}>
        <LanguageChoices />
      </SheetRow>
      <Divider />
      <SheetRow icon={UserRound} title={t('settings.mode')} subtitle={t(`mode.${settings.mode}`)}>
        <ModeChoices />
      </SheetRow>
      <Divider />
      <Labelled label={t('settings.appearance')}>
        <Segments
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.look.${value}`) }))}
          value={settings.appearance}
          onChange={(appearance) => change({ appearance })}
        />
      </Labelled>
    </Card>
  );
}
