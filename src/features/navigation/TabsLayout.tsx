import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar clears the home bar, so the screens above it need not.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tabs
        backBehavior="history"
        safeAreaInsets={insets}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </SafeAreaInsetsContext>
  );
}
