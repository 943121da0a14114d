import { useState } from 'react';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SwitchRow } from '@/components/SwitchRow';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useSettings } from '@/hooks/useSettings';
import { palette } from '@/lib/theme/appearances';
import { useUpdateSettingsMutation } from '@/store/settings';

import { useLocationSwitch } from './useLocationSwitch';

/** The switches that decide what the AI features may send. */
export function SharingSwitches() {
  const { aiConsentGiven } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const withdrawal = useInlineAction(() => updateSettings({ aiConsentGiven: false }).unwrap());
  const { isDenied, openSystemSettings, switchProps } = useLocationSwitch();

  const consentPrompt = {
    async accept() {
      await updateSettings({ aiConsentGiven: true }).unwrap();
      setIsAskingConsent(false);
    },
    decline: () => setIsAskingConsent(false),
  };

  return (
    <>
      <ListCard>
        <SwitchRow
          title="AI features"
          subtitle={
            aiConsentGiven ? 'Sends only what a request needs' : 'We’ll ask before sending anything'
          }
          leading={<IconTile icon="bulb" color={palette.amber} />}
          isOn={aiConsentGiven}
          onChange={(isOn) => (isOn ? setIsAskingConsent(true) : void withdrawal.run())}
        />
        <SwitchRow
          title="Location"
          leading={<IconTile icon="location" color={palette.green} />}
          {...switchProps}
        />
      </ListCard>
      {isDenied && (
        <Banner
          tone="warning"
          title="Location is off for Nestkeep"
          message="Allow it in your phone’s settings for local prices. Until then you’ll get general estimates."
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      )}
      <AiConsentSheet prompt={isAskingConsent ? consentPrompt : null} />
    </>
  );
}
