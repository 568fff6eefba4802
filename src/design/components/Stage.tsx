import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import type { Appearance } from '../../core/settings';
import { WordingProvider, type Wording } from '../../i18n';
import { DarkContext } from '../theme';
import { Direction } from './Layout';
import { NoticesProvider } from './Notices';

// Without first metrics the provider draws nothing until it has measured.
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, bottom: 0, left: 0, right: 0 },
};

/** What every screen stands on: language, direction, theme, safe area, gestures and notices. */
export function Stage({
  wording,
  appearance,
  children,
}: PropsWithChildren<{ wording: Wording; appearance: Appearance }>): ReactNode {
  const system = useColorScheme();
  return (
    <WordingProvider wording={wording}>
      <DarkContext value={(appearance === 'system' ? system : appearance) === 'dark'}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
            <Direction style={styles.fill}>
              <NoticesProvider>{children}</NoticesProvider>
            </Direction>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DarkContext>
    </WordingProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
