import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/components/NativeDatePicker';
import type { Services } from '@/lib/services';
import { createAppStoreBilling } from '@/lib/services/billing/appStoreBilling';
import { createPlayBilling } from '@/lib/services/billing/playBilling';
import { deviceDatabaseFile } from '@/lib/services/databaseFile';
import { deviceFiles } from '@/lib/services/files';
import { getDeviceLocale } from '@/lib/services/locale';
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
  files: deviceFiles,
  DatePicker: NativeDatePicker,
} satisfies Partial<Services>;

export function createDeviceServices(): Services {
  return {
    ...DEVICE_ADAPTERS,
    billing:
      Platform.OS === 'ios'
        ? createAppStoreBilling(requireAppStoreModule())
        : createPlayBilling(requirePlayModule()),
  };
}
