import { useEffect, useEffectEvent, useState } from 'react';

import { useInlineAction } from '@/hooks/useInlineAction';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useEnableLocationMutation } from '@/store/location';
import { useUpdateSettingsMutation } from '@/store/settings';

export function useLocationSwitch() {
  const { location } = useServices();
  const { locationEnabled, approxRegion } = useSettings();
  const [isDenied, setIsDenied] = useState(false);
  const [enableLocation] = useEnableLocationMutation();
  const [updateSettings] = useUpdateSettingsMutation();
  const disabling = useInlineAction(() =>
    updateSettings({ locationEnabled: false, approxRegion: null }).unwrap(),
  );
  const enabling = useInlineAction(async () => {
    const { error } = await enableLocation();
    const wasDenied = error?.code === 'locationDenied';
    setIsDenied(wasDenied);
    if (error && !wasDenied) throw error;
  });

  /** Follows a permission that was granted or revoked in the system's settings. */
  async function syncWithPermission() {
    const hasPermission = await location.hasPermission();
    if (hasPermission && isDenied) await enabling.run();
    if (!hasPermission && locationEnabled) await disabling.run();
  }
  const syncOnMount = useEffectEvent(syncWithPermission);
  useEffect(() => void syncOnMount(), []);
  useOnForeground(syncWithPermission);

  function getSubtitle() {
    if (enabling.isRunning) return 'Finding your nearest city…';
    if (!locationEnabled) return 'Nearest city, for grocery prices';
    return approxRegion ? `Near ${approxRegion}` : 'No city found, so prices are general estimates';
  }

  return {
    isDenied,
    openSystemSettings: () => void location.openSystemSettings().then(syncWithPermission),
    switchProps: {
      subtitle: getSubtitle(),
      isOn: locationEnabled || enabling.isRunning,
      disabled: enabling.isRunning,
      onChange: (isOn: boolean) => void (isOn ? enabling : disabling).run(),
    },
  };
}
