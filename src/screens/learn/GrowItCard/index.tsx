import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { palette } from '@/lib/theme/appearances';

import { useStyles } from './style';

export function GrowItCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ListCard style={styles.card}>
      <ListRow
        title="Grow It"
        subtitle="See what a little could become"
        leading={<IconTile icon="trending-up" color={palette.teal} size={56} />}
        hasChevron
        onPress={() => navigation.navigate('GrowIt')}
      />
    </ListCard>
  );
}
