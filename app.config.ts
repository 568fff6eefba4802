import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.tidekeep';
const SEA_BLUE = '#0369A1';

const config: ExpoConfig = {
  name: 'Tidekeep',
  slug: 'tidekeep',
  scheme: 'tidekeep',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      backgroundColor: SEA_BLUE,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: SEA_BLUE,
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: SEA_BLUE }],
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
