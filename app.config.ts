// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseReleaseConfig } from './src/lib/releaseConfig';
import { DARK_THEME, LIGHT_THEME } from './src/lib/theme/tokens';

const APPLICATION_ID = 'app.nestkeep';

// Fails a store build early. The app repeats the check at launch.
if (process.env.EAS_BUILD === 'true') parseReleaseConfig(process.env);

const config: ExpoConfig = {
  name: 'Nestkeep',
  slug: 'nestkeep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      // AsyncStorage opts out of iCloud Backup by default, which would restore amounts without
      // their currency.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: LIGHT_THEME.colors.accentFill,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nestkeep finds your nearest city to estimate grocery prices. Your coordinates never leave your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: LIGHT_THEME.colors.accentFill },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 140,
        backgroundColor: LIGHT_THEME.colors.background,
        dark: { backgroundColor: DARK_THEME.colors.background },
      },
    ],
  ],
};

export default config;
