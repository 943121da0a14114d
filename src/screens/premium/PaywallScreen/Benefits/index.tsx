import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { PREMIUM_FEATURE_APPEARANCES } from '@/lib/theme/premiumAppearances';

import { styles } from './style';

const BENEFITS = [
  { ...PREMIUM_FEATURE_APPEARANCES.recipes, title: 'Recipes that fit your family' },
  { ...PREMIUM_FEATURE_APPEARANCES.prices, title: 'Grocery lists with price estimates' },
  { ...PREMIUM_FEATURE_APPEARANCES.insights, title: 'Tips from your own budget' },
  { ...PREMIUM_FEATURE_APPEARANCES.caps, title: 'A cap for each category' },
];

export function Benefits() {
  return (
    <Column gap="sm" style={styles.list}>
      {BENEFITS.map(({ icon, color, title }) => (
        <Row key={title} gap="md">
          <IconTile icon={icon} color={color} size={34} />
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
