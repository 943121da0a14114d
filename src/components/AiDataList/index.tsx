import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { PREMIUM_FEATURE_APPEARANCES } from '@/lib/theme/premiumAppearances';

import { styles } from './style';

const FEATURES = [
  {
    ...PREMIUM_FEATURE_APPEARANCES.recipes,
    title: 'Recipes',
    details: 'Diet, allergies, prep time, household size and meal type.',
  },
  {
    ...PREMIUM_FEATURE_APPEARANCES.prices,
    title: 'Grocery prices',
    details: 'Items, quantities, currency and, if location is on, your nearest city.',
  },
  {
    ...PREMIUM_FEATURE_APPEARANCES.insights,
    title: 'Insights',
    details: 'Your budget, and category totals for the month and the one before.',
  },
];

/** Lists what each AI feature sends. */
export function AiDataList() {
  return (
    <Column>
      {FEATURES.map(({ icon, color, title, details }) => (
        <Row key={title} gap="md" style={styles.feature}>
          <IconTile icon={icon} color={color} />
          <Column style={styles.text}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
