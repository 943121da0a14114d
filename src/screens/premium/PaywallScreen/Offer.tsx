import { useWindowDimensions } from 'react-native';

import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';

import { Benefits } from './Benefits';
import { Headline } from './Headline';
import { PlanList } from './PlanList';
import type { PaywallController } from './usePaywallController';

const MIN_FULL_LAYOUT_HEIGHT = 780;

export function Offer({ controller }: { controller: PaywallController }) {
  const { height, fontScale } = useWindowDimensions();
  // Where not everything fits, the plans come first, so that both prices show without scrolling.
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <ScrollContent gap="lg">
      <Headline
        title={'Take dinner off\nyour mind'}
        subtitle="Nestkeep Premium"
        hasIcon={!isCompact}
      />
      {!isCompact && <Benefits />}
      <PlanList controller={controller} />
      {isCompact && <Benefits />}
      {!controller.hasPlansError && (
        <Text variant="caption" color="textSecondary" isCentered>
          Renews automatically. Cancel anytime in your store account. The rest of Nestkeep stays
          free.
        </Text>
      )}
    </ScrollContent>
  );
}
