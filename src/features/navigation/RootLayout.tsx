import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColors, useDark } from '../../design';
import { useWording } from '../../i18n';
import { useSettings } from '../../runtime';

export function RootLayout(): ReactNode {
  const { onboarded } = useSettings();
  const { rtl } = useWording();
  const dark = useDark();
  const { page } = useColors();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <LocaleProvider direction={rtl ? 'rtl' : 'ltr'}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={onboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!onboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}
