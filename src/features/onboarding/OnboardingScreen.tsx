import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, HeaderPage, Row, corner, themed } from '../../design';
import { useWording } from '../../i18n';
import { useChangeSettings, useRuntime } from '../../runtime';
import { DisclaimerStep, ExactAlarmStep, LanguageStep, ModeStep, RemindersStep } from './steps';

const STEPS = [LanguageStep, DisclaimerStep, ModeStep, RemindersStep];

export function OnboardingScreen(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const change = useChangeSettings();
  const steps = useRuntime().services.notifications.openExactAlarmSettings
    ? [...STEPS, ExactAlarmStep]
    : STEPS;
  const [index, setIndex] = useState(0);
  const Step = steps[index] ?? LanguageStep;
  const next = (): unknown => (index + 1 < steps.length ? setIndex(index + 1) : change({ onboarded: true }));

  return (
    <HeaderPage title={t('onboarding.welcome')} subtitle={t('onboarding.tagline')}>
      <Card>
        <Row
          gap="xs"
          accessible
          role="progressbar"
          aria-label={t('onboarding.step', { step: index + 1, total: steps.length })}
        >
          {steps.map((_, place) => (
            <View key={place} style={[styles.mark, place <= index && styles.reached]} />
          ))}
        </Row>
        <Step onNext={next} />
      </Card>
      {index > 0 && <Button kind="plain" label={t('common.back')} onPress={() => setIndex(index - 1)} />}
    </HeaderPage>
  );
}

const useStyles = themed((colors) => ({
  mark: { flex: 1, height: 5, borderRadius: corner.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
}));
