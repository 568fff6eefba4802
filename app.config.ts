import type { ExpoConfig } from 'expo/config';
import { readFileSync, readdirSync } from 'node:fs';
import { version } from './package.json';
import { permissions } from './src/i18n/locales/en.json';

const APP_ID = 'app.tidekeep';
const SEA_BLUE = '#0369A1';

// Only a development build may reach Metro.
const DEVELOPMENT = process.env.APP_VARIANT === 'development';

/** What the app template and the libraries declare, and Tidekeep does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger library in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const LOCALES = `${__dirname}/src/i18n/locales`;
const languages = readdirSync(LOCALES).map((file) => file.replace('.json', ''));

function permissionTexts(language: string): { ios: Record<string, string> } {
  const { camera, photos }: typeof permissions = JSON.parse(
    readFileSync(`${LOCALES}/${language}.json`, 'utf8'),
  ).permissions;
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

const config: ExpoConfig = {
  name: 'Tidekeep',
  slug: 'tidekeep',
  scheme: 'tidekeep',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language === 'zh' ? 'zh-Hans' : language, permissionTexts(language)]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(DEVELOPMENT ? [] : ['android.permission.INTERNET'])],
    allowBackup: false,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    adaptiveIcon: {
      backgroundColor: SEA_BLUE,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
  },
  plugins: [
    './plugins/withoutPush',
    './plugins/withoutDeviceTransfer',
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
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissions.photos,
        cameraPermission: permissions.camera,
        microphonePermission: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: DEVELOPMENT }],
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
