import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { NativeDatePicker } from '@/components/NativeDatePicker';
import type { Services } from '@/lib/services';
import { deviceDatabaseFile } from '@/lib/services/databaseFile';
import { deviceFiles } from '@/lib/services/files';
import { getDeviceLocale } from '@/lib/services/locale';
import { deviceNetwork } from '@/lib/services/network';
import { deviceNotifications } from '@/lib/services/notifications';

export function createDeviceServices(): Services {
  return {
    databaseFile: deviceDatabaseFile,
    settingsStorage: AsyncStorage,
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    getLocale: getDeviceLocale,
    notifications: deviceNotifications,
    network: deviceNetwork,
    files: deviceFiles,
    DatePicker: NativeDatePicker,
  };
}
