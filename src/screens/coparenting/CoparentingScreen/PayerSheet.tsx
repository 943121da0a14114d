import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { palette } from '@/lib/theme/appearances';

import { useDefaultSplit } from '../useDefaultSplit';

export function PayerSheet({ coparent, onClose }: { coparent: Coparent; onClose: () => void }) {
  const navigation = useNavigation();
  const split = useDefaultSplit(coparent);

  function addOwnCost() {
    onClose();
    navigation.navigate('ExpenseEditor', { prefill: { categoryId: 'kids', split } });
  }

  function addCoparentCost() {
    onClose();
    navigation.navigate('CoparentCostEditor', { coparent });
  }

  return (
    <Sheet title="Who paid?" onClose={onClose}>
      <ListCard>
        <ListRow
          title="I paid"
          subtitle="Also counts in your budget"
          leading={<IconTile icon="wallet" />}
          hasChevron
          onPress={addOwnCost}
        />
        <ListRow
          title={`${coparent.name} paid`}
          subtitle="Only changes the balance"
          leading={<IconTile icon="receipt" color={palette.cyan} />}
          hasChevron
          onPress={addCoparentCost}
        />
      </ListCard>
    </Sheet>
  );
}
