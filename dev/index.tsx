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

// As on a phone, a tab that is out of view leaves the layout and the focus order.
enableScreens();
globalThis.dev = controls;
registerRootComponent(Phone);
// Browser tests set this key, and fetch ahead only before they go offline.
if (!sessionStorage.getItem('dev.lazy')) setTimeout(controls.keepBundleAtHand, SETTLED_MS);
