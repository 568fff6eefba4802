import '@expo/metro-runtime';
import './menu/dev.css';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { Root } from '../src/Root';
import { controls } from './controls';
import { launcher } from './launcher';
import { DevMenu } from './menu/DevMenu';
import { ReminderBanners } from './menu/ReminderBanners';

const SETTLED_MS = 1500;

function Phone(): ReactNode {
  return (
    <div className="dev-phone">
      <DevMenu />
      <Root launcher={launcher} />
      <ReminderBanners />
    </div>
  );
}

function render(): void {
  // As on a phone, a tab that is out of view leaves the layout and the focus order.
  enableScreens();
  registerRootComponent(Phone);
  // Browser tests set this key, and fetch ahead only before they go offline.
  if (!sessionStorage.getItem('dev.lazy')) setTimeout(controls.keepBundleAtHand, SETTLED_MS);
}

// react-native-web throws and catches as it loads. With the bundle's top level on the stack, that makes V8
// parse the whole bundle again. Rendering waits one more task, so that SQLite's worker starts first.
queueMicrotask(() => {
  globalThis.dev = controls;
  void launcher.start();
  setTimeout(render);
});
