import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCoparent } from '@/hooks/useCoparent';

import { styles } from './style';

export { AWAY_DAY_BACKGROUND } from './style';

/** Marks a day whose night is spent with the co-parent. The day's label must say so too. */
export function AwayMarker({ size = 11 }: { size?: number }) {
  return <Icon name="briefcase" size={size} color="info" />;
}

/** Explains `AwayMarker`. It renders nothing without a parenting schedule. */
export function AwayLegend() {
  const coparent = useCoparent();
  if (!coparent?.hasSchedule) return null;
  return (
    <Row gap="xs" style={styles.shrinking}>
      <AwayMarker size={13} />
      <Text variant="caption" color="textSecondary" style={styles.shrinking}>
        With {coparent.name}
      </Text>
    </Row>
  );
}
