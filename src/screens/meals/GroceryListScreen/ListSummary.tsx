import { useNavigation } from '@react-navigation/native';

import { AiFailure } from '@/components/AiFailure';
import { AiProgress } from '@/components/AiProgress';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useIsPremium, useOpenPremiumScreen } from '@/hooks/usePremium';
import { useDateFormatter } from '@/hooks/useSettings';
import { summarizePrices, type GroceryList } from '@/lib/domain/groceries/groceryList';
import { palette } from '@/lib/theme/appearances';

import type { PriceRequest } from './usePriceRequest';

interface ListSummaryProps {
  list: GroceryList;
  hasPlanChanged: boolean;
  priceRequest: PriceRequest;
}

function getOutdatedText(hasEnded: boolean, hasPlanChanged: boolean): string | null {
  if (hasEnded) return 'These days are over. Pick new ones.';
  return hasPlanChanged ? 'Your meals changed. Tap to rebuild.' : null;
}

export function ListSummary({ list, hasPlanChanged, priceRequest }: ListSummaryProps) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPremiumScreen = useOpenPremiumScreen();
  const today = useToday();
  const rangeText = useDateFormatter().formatDateRange(list, today);
  const outdatedText = getOutdatedText(list.toDate < today, hasPlanChanged);
  const { isRunning, errorCode } = priceRequest;
  const offersEstimate = !isRunning && summarizePrices(list.items).unpricedCount > 0;
  const estimatePrices = () => (isPremium ? priceRequest.start() : navigation.navigate('Paywall'));

  return (
    <Column>
      <ListCard>
        <ListRow
          title={rangeText}
          subtitle={outdatedText ?? 'Change days or rebuild'}
          subtitleColor={outdatedText ? 'warning' : 'textSecondary'}
          leading={<IconTile icon="calendar" color={palette.green} />}
          hasChevron
          onPress={() => openPremiumScreen('GroceryBuilder')}
        />
        {offersEstimate && (
          <ListRow
            title="Estimate prices"
            subtitle={isPremium ? null : 'With Premium'}
            leading={<IconTile icon={isPremium ? 'sparkles' : 'lock-closed'} />}
            hasChevron
            onPress={estimatePrices}
          />
        )}
      </ListCard>
      {isRunning && <AiProgress title="Estimating prices" onCancel={priceRequest.cancel} />}
      {errorCode && <AiFailure errorCode={errorCode} />}
    </Column>
  );
}
