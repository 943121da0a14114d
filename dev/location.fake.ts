import type { Location } from '@/lib/services/location';

import type { OptionsStore } from './options';

const COORDINATES = {
  columbus: { latitude: 39.9833, longitude: -82.9833 },
  midAtlantic: { latitude: 30, longitude: -40 },
};

export function createFakeLocation(options: OptionsStore): Location {
  const hasPermission = async () => options.get().locationPermission === 'granted';
  return {
    hasPermission,
    requestPermission() {
      if (options.get().locationPermission === 'undetermined') {
        options.update({ locationPermission: 'granted' });
      }
      return hasPermission();
    },
    openSystemSettings: async () => options.update({ locationPermission: 'granted' }),
    async getPosition() {
      const { position } = options.get();
      if (position === 'unavailable') throw new Error('position is unavailable');
      return COORDINATES[position];
    },
  };
}
