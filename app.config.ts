import type { ExpoConfig } from 'expo/config';

import tokens from './src/theme/tokens.json';

const APPLICATION_ID = 'app.dvorik.mobile';

// react-native-inappbrowser-reborn uses EventBus, which finds its subscribers by reflection.
const IN_APP_BROWSER_PROGUARD_RULES = `
-keepattributes *Annotation*
-keepclassmembers class ** { @org.greenrobot.eventbus.Subscribe <methods>; }
-keep enum org.greenrobot.eventbus.ThreadMode { *; }
`;

const config: ExpoConfig = {
  name: 'Dvorik',
  slug: 'dvorik',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  // `app` serves only the payment return link.
  scheme: ['dvorik', 'app'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ru: './src/locales/ru/permissions.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    // AsyncStorage holds the session token, which must stay out of device backups.
    allowBackup: false,
    // The stack navigator and the sheets handle Back in JavaScript, which this gesture bypasses.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-notifications',
      {
        // Android draws only the icon's alpha channel, which makes the launcher icon a solid shape.
        icon: './assets/notification-icon.png',
        color: tokens.colors.light.primary,
        defaultChannel: 'updates',
      },
    ],
    ['expo-build-properties', { android: { extraProguardRules: IN_APP_BROWSER_PROGUARD_RULES } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: tokens.colors.light.background,
        dark: { backgroundColor: tokens.colors.dark.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Dvorik uses your location to show parking near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dvorik uses the camera for photos of your space, profile and chats.',
        photosPermission: 'Dvorik uses the photos you choose for your space, profile and chats.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
