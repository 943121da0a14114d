import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LargeAmount } from '@/components/LargeAmount';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { describeBalance, describeDebtor } from '@/lib/domain/coparenting/ledger';

export function BalanceCard({ coparent, balance }: { coparent: Coparent; balance: number }) {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  return (
    <Card>
      <Column
        gap="xs"
        accessible
        role="summary"
        aria-label={describeBalance(balance, coparent.name, formatAmount)}
      >
        <Text color="textSecondary">{describeDebtor(balance, coparent.name)}</Text>
        <LargeAmount text={formatAmount(Math.abs(balance))} />
      </Column>
      <Button
        isCompact
        variant="secondary"
        icon="document-text-outline"
        label="Statement"
        onPress={() => navigation.navigate('Statement', { coparent })}
      />
    </Card>
  );
}
