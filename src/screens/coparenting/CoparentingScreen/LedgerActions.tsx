import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import type { Coparent } from '@/lib/domain/coparenting/coparent';

import { PayerSheet } from './PayerSheet';
import { styles } from './style';

export function LedgerActions({ coparent }: { coparent: Coparent }) {
  const navigation = useNavigation();
  const [isChoosingPayer, setIsChoosingPayer] = useState(false);
  return (
    <Row wraps>
      <Button
        variant="secondary"
        icon="add"
        label="Payment"
        aria-label="Record a payment"
        style={styles.ledgerAction}
        onPress={() => navigation.navigate('PaymentEditor', { coparent })}
      />
      <Button
        icon="add"
        label="Cost"
        aria-label="Add a shared cost"
        style={styles.ledgerAction}
        onPress={() => setIsChoosingPayer(true)}
      />
      {isChoosingPayer && (
        <PayerSheet coparent={coparent} onClose={() => setIsChoosingPayer(false)} />
      )}
    </Row>
  );
}
