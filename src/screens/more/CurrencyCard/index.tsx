import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { findCurrency } from '@/lib/domain/money/currencies';
import { palette } from '@/lib/theme/appearances';

export function CurrencyCard() {
  const navigation = useNavigation();
  const { currency } = useSettings();
  return (
    <ListCard>
      <ListRow
        title="Currency"
        subtitle={findCurrency(currency)?.name}
        value={currency}
        leading={<IconTile icon="cash" color={palette.green} />}
        hasChevron
        onPress={() => navigation.navigate('Currency')}
      />
    </ListCard>
  );
}
