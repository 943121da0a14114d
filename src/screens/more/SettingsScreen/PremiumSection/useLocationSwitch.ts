import { useEffect, useEffectEvent } from 'react';

import { useInlineAction } from '@/hooks/useInlineAction';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useRemoteRequest } from '@/hooks/useRemoteRequest';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { getWriteErrorMessage } from '@/lib/domain/errors';
import { enableLocation } from '@/store/location';
import { useUpdateSettingsMutation } from '@/store/settings';

export function useLocationSwitch() {
  const { location } = useServices();
  const { locationEnabled, approxRegion } = useSettings();
  const showToast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();
  const disabling = useInlineAction(() =>
    updateSettings({ locationEnabled: false, approxRegion: null }).unwrap(),
  );
  const enabling = useRemoteRequest(enableLocation, {
    onError(code) {
      if (code === 'locationDenied') return;
      showToast({ message: getWriteErrorMessage({ code }), isError: true });
    },
  });
  const isDenied = enabling.errorCode === 'locationDenied';

  /** Follows a permission that was granted or revoked in the system's settings. */
  async function syncWithPermission() {
    const hasPermission = await location.hasPermission();
    if (hasPermission && isDenied) enabling.start();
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
      onChange: (isOn: boolean) => (isOn ? enabling.start() : void disabling.run()),
    },
  };
}
