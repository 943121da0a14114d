import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { LargeAmount } from '@/components/LargeAmount';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { describeBalance, describeDebtor } from '@/lib/domain/coparenting/ledger';

import { styles } from './style';

export function BalanceCard({ coparent, balance }: { coparent: Coparent; balance: number }) {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  return (
    <ListCard>
      <Column
        gap="xs"
        accessible
        role="summary"
        aria-label={describeBalance(balance, coparent.name, formatAmount)}
        style={styles.balance}
      >
        <Text color="textSecondary">{describeDebtor(balance, coparent.name)}</Text>
        <LargeAmount text={formatAmount(Math.abs(balance))} />
      </Column>
      <ListRow
        title="Statement"
        subtitle="Share as PDF or CSV"
        leading={<IconTile icon="document-text" />}
        hasChevron
        onPress={() => navigation.navigate('Statement', { coparent })}
      />
    </ListCard>
  );
}
