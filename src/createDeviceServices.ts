import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/components/NativeDatePicker';
import { createAiClient } from '@/lib/api/aiClient';
import { parseReleaseConfig } from '@/lib/releaseConfig';
import type { Services } from '@/lib/services';
import { createAppStoreBilling } from '@/lib/services/billing/appStoreBilling';
import { createPlayBilling } from '@/lib/services/billing/playBilling';
import { deviceDatabaseFile } from '@/lib/services/databaseFile';
import { deviceFiles } from '@/lib/services/files';
import { getDeviceLocale } from '@/lib/services/locale';
import { deviceLocation } from '@/lib/services/location';
import { deviceNetwork } from '@/lib/services/network';
import { deviceNotifications } from '@/lib/services/notifications';

import { requireAppStoreModule, requirePlayModule } from '../modules/store-billing';

/** The services that need neither the store billing module nor the release configuration. */
export const DEVICE_ADAPTERS = {
  databaseFile: deviceDatabaseFile,
  settingsStorage: AsyncStorage,
  clock: { getNow: () => new Date() },
  createId: randomUUID,
  getLocale: getDeviceLocale,
  notifications: deviceNotifications,
  network: deviceNetwork,
  location: deviceLocation,
  files: deviceFiles,
  DatePicker: NativeDatePicker,
} satisfies Partial<Services>;

export function createDeviceServices(): Services {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const { apiUrl, disclosures } = parseReleaseConfig({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_AI_PROVIDER_NAME: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
  });
  return {
    ...DEVICE_ADAPTERS,
    disclosures,
    aiClient: createAiClient({ baseUrl: apiUrl, fetch, network: deviceNetwork }),
    billing:
      Platform.OS === 'ios'
        ? createAppStoreBilling(requireAppStoreModule())
        : createPlayBilling(requirePlayModule()),
  };
}
