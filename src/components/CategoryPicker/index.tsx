import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '@/lib/domain/categories';
import { spacing } from '@/lib/theme';
import { CATEGORY_APPEARANCES } from '@/lib/theme/appearances';

import { GRID_GAP, useStyles } from './style';

const COLUMN_COUNT = 3;
// The narrowest cell in which the longest name fits beside its icon.
const MIN_INLINE_CELL_WIDTH = 115;

interface CategoryPickerProps {
  value: CategoryId;
  onChange: (categoryId: CategoryId) => void;
}

/** A grid of every category, as wide as a screen's content. Large text widens its cells. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const styles = useStyles();
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const cellWidth = Math.floor((gridWidth - (COLUMN_COUNT - 1) * GRID_GAP) / COLUMN_COUNT);
  const isInline = cellWidth >= MIN_INLINE_CELL_WIDTH;

  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {CATEGORY_IDS.map((categoryId) => {
        const { icon, color } = CATEGORY_APPEARANCES[categoryId];
        return (
          <Touchable
            key={categoryId}
            role="radio"
            aria-label={CATEGORY_NAMES[categoryId]}
            aria-checked={categoryId === value}
            onPress={() => onChange(categoryId)}
            style={[
              styles.cell,
              { minWidth: cellWidth },
              isInline && styles.inlineCell,
              categoryId === value && styles.selectedCell,
            ]}
          >
            <Icon name={icon} size={16} tint={color} />
            <Text variant="micro" style={isInline && styles.inlineLabel}>
              {CATEGORY_NAMES[categoryId]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
