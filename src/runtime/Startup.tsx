import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button, EmptyNotice, FONT_FILES, Page, Stage, Text } from '../design';
import type { Wording } from '../i18n';
import type { Launcher } from './launcher';
import type { Runtime } from './runtime';
import { RuntimeProvider } from './RuntimeProvider';

interface Failure {
  error: unknown;
  wording: Wording;
}

function FailureScreen({ error, wording, onRetry }: Failure & { onRetry(): void }): ReactNode {
  const { t } = wording;
  return (
    <Stage wording={wording} appearance="system">
      <Page title={t('common.appName')}>
        <EmptyNotice icon={DatabaseZap} title={t('startup.title')} body={t('startup.body')}>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Text size="caption" color="muted" center>
            {error instanceof Error ? error.message : String(error)}
          </Text>
        </EmptyNotice>
      </Page>
    </Stage>
  );
}

/** Builds the screens behind the splash while the records open. If they will not, it offers Retry and resets nothing. */
export function Startup({ launcher, children }: PropsWithChildren<{ launcher: Launcher }>): ReactNode {
  const [attempt, setAttempt] = useState(launcher.start);
  const [outcome, setOutcome] = useState<Runtime | Failure | null>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void attempt
      .then((runtime) => {
        setOutcome(runtime);
        return runtime.ready;
      })
      .catch(async (error: unknown) => setOutcome({ error, wording: await launcher.wording() }))
      .finally(hideSplash);
  }, [attempt, launcher]);

  if (!outcome || !(fontsLoaded || fontError)) return null;
  if ('error' in outcome) return <FailureScreen {...outcome} onRetry={() => setAttempt(launcher.retry())} />;
  return <RuntimeProvider runtime={outcome}>{children}</RuntimeProvider>;
}
