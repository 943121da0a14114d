import { AppError } from '@/lib/domain/errors';
import { findNearestCity } from '@/lib/domain/premium/region';
import { loadCities } from '@/lib/loadCities';
import { withTimeout } from '@/lib/withTimeout';

import { api, createQueryFn, type StoreContext } from './api';
import { loadSettings, saveSettings } from './settings';

const POSITION_TIMEOUT_MS = 5000;

/** Updates and returns the stored region: null when location is off or denied, or no city is near. */
export async function refreshRegion(context: StoreContext): Promise<string | null> {
  const { locationEnabled, approxRegion: storedRegion } = await loadSettings(context);
  if (!locationEnabled) return null;
  if (!(await context.location.hasPermission())) {
    await saveSettings(context, { locationEnabled: false, approxRegion: null });
    return null;
  }
  const position = await withTimeout(context.location.getPosition(), POSITION_TIMEOUT_MS).catch(
    () => null,
  );
  // The switch can be turned off during the wait for a position.
  if (!(await loadSettings(context)).locationEnabled) return null;
  const approxRegion = position ? findNearestCity(position, loadCities()) : storedRegion;
  await saveSettings(context, { approxRegion });
  return approxRegion;
}

const locationApi = api.injectEndpoints({
  endpoints: (build) => ({
    enableLocation: build.mutation({
      queryFn: createQueryFn(async (context) => {
        if (!(await context.location.requestPermission())) {
          throw new AppError('locationDenied', 'location permission is denied');
        }
        await saveSettings(context, { locationEnabled: true });
        await refreshRegion(context);
      }),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useEnableLocationMutation } = locationApi;
