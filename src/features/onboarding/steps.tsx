import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Banner, Button, CardHeading, Checkbox, Column, Text } from '../../design';
import { useWording } from '../../i18n';
import { useChangeSettings, useRuntime, useSettings } from '../../runtime';
import { ImportButton } from '../backup';
import { LanguageChoices, ModeChoices, ShowNamesToggle } from '../settings';

interface Props {
  onNext(): unknown;
}

export function LanguageStep({ onNext }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <CardHeading icon={Languages} title={t('onboarding.language')} subtitle={t('onboarding.changeLater')} />
      <LanguageChoices />
      <Column>
        <Button label={t('common.continue')} onPress={onNext} />
        <ImportButton label={t('backup.restore')} onImported={onNext} />
      </Column>
    </>
  );
}

export function DisclaimerStep({ onNext }: Props): ReactNode {
  const { t } = useWording();
  const { clock } = useRuntime().services;
  const change = useChangeSettings();
  const [accepted, setAccepted] = useState(useSettings().disclaimerAcceptedAt !== null);
  const accept = async (): Promise<unknown> =>
    (await change({ disclaimerAcceptedAt: clock.now() })) && onNext();
  return (
    <>
      <CardHeading icon={Stethoscope} title={t('disclaimer.title')} />
      <Text>{t('disclaimer.full')}</Text>
      <Banner icon={ShieldCheck} body={t('onboarding.private')} />
      <Checkbox label={t('disclaimer.accept')} value={accepted} onChange={setAccepted} />
      <Button label={t('common.continue')} disabled={!accepted} onPress={accept} />
    </>
  );
}

export function ModeStep({ onNext }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <CardHeading icon={UserRound} title={t('onboarding.mode')} subtitle={t('onboarding.changeLater')} />
      <ModeChoices />
      <Button label={t('common.continue')} onPress={onNext} />
    </>
  );
}

export function RemindersStep({ onNext }: Props): ReactNode {
  const { t } = useWording();
  const { notifications } = useRuntime().services;
  return (
    <>
      <CardHeading icon={Bell} title={t('onboarding.reminders')} />
      <Text>{t('onboarding.remindersBody')}</Text>
      <ShowNamesToggle />
      <Column>
        <Button
          label={t('reminder.allow')}
          onPress={() => notifications.requestPermission().finally(onNext)}
        />
        <Button kind="tinted" label={t('common.notNow')} onPress={onNext} />
      </Column>
    </>
  );
}

export function ExactAlarmStep({ onNext }: Props): ReactNode {
  const { t } = useWording();
  const { notifications } = useRuntime().services;
  return (
    <>
      <CardHeading icon={AlarmClock} title={t('reminder.exactAlarms')} />
      <Text>{t('reminder.exactAlarmsBody')}</Text>
      <Column>
        <Button label={t('reminder.openSettings')} onPress={() => notifications.openExactAlarmSettings?.()} />
        <Button kind="tinted" label={t('common.done')} onPress={onNext} />
      </Column>
    </>
  );
}
