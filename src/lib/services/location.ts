import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { Coordinates } from '@/lib/domain/premium/region';

const MAX_POSITION_AGE_MS = 24 * 60 * 60 * 1000;

export interface Location {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. The system may not show a second prompt. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Accurate to a few kilometers. Rejects, or never settles, when no position is available. */
  getPosition(): Promise<Coordinates>;
}

export const deviceLocation: Location = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  openSystemSettings: () => Linking.openSettings(),
  async getPosition() {
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Lowest }));
    return position.coords;
  },
};
