import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button, EmptyNotice, FONT_FILES, Page, Stage, Text } from '../design';
import type { Wording } from '../i18n';
import type { Launcher } from './launcher';
import type { Runtime } from './runtime';
import { RuntimeProvider } from './RuntimeProvider';

type Outcome = { runtime: Runtime } | { cause: string; wording: Wording };

function attempt(launcher: Launcher): Promise<Outcome> {
  return launcher.start().then(
    (runtime) => ({ runtime }),
    async (error: unknown) => ({
      cause: error instanceof Error ? error.message : String(error),
      wording: await launcher.wording(),
    }),
  );
}

/** Holds the splash screen until the records are open. If they will not open it offers Retry, and resets nothing. */
export function Startup({ launcher, children }: PropsWithChildren<{ launcher: Launcher }>): ReactNode {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = outcome !== null && (fontsLoaded || fontError !== null);

  useEffect(() => void attempt(launcher).then(setOutcome), [launcher]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if ('runtime' in outcome) return <RuntimeProvider runtime={outcome.runtime}>{children}</RuntimeProvider>;

  const { t } = outcome.wording;
  return (
    <Stage wording={outcome.wording} appearance="system">
      <Page title={t('common.appName')}>
        <EmptyNotice icon={DatabaseZap} title={t('startup.title')} body={t('startup.body')}>
          <Button label={t('common.retry')} onPress={() => attempt(launcher).then(setOutcome)} />
          <Text size="caption" color="muted" center>
            {outcome.cause}
          </Text>
        </EmptyNotice>
      </Page>
    </Stage>
  );
}
