import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import type { MonthSummary } from '@/lib/domain/budget/monthSummary';
import { getPercent } from '@/lib/domain/budget/status';
import { CATEGORY_NAMES } from '@/lib/domain/categories';
import { formatCount } from '@/lib/domain/text';
import { CATEGORY_APPEARANCES } from '@/lib/theme/appearances';
import { getFittingFontSize } from '@/lib/theme/textWidth';

import { DIAMETER, styles } from './style';

const THICKNESS = 26;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 3;
const MAX_AMOUNT_WIDTH = DIAMETER - 2 * THICKNESS - 12;
const MAX_AMOUNT_FONT_SIZE = 23;

function listSlices({ categoryTotals, spent }: MonthSummary) {
  const gap = categoryTotals.length > 1 ? SLICE_GAP : 0;
  let endOffset = 0;
  return categoryTotals.map(({ categoryId, amount }) => {
    const startOffset = endOffset;
    const arcLength = (CIRCUMFERENCE * amount) / spent;
    endOffset += arcLength;
    // A thin slice keeps half of its arc, which the gap would otherwise erase.
    return { categoryId, startOffset, length: arcLength - Math.min(gap, arcLength / 2) };
  });
}

export function SpendingDonut({ summary }: { summary: MonthSummary }) {
  const { spent, expenseCount, categoryTotals } = summary;
  const spentText = useMoney().formatAmount(spent);
  const countText = formatCount(expenseCount, 'expense');
  const shares = categoryTotals.map(
    ({ categoryId, amount }) => `${CATEGORY_NAMES[categoryId]} ${getPercent(amount, spent)}%`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Spent ${spentText} in ${countText}: ${shares.join(', ')}`}
      style={styles.container}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        {listSlices(summary).map(({ categoryId, startOffset, length }) => (
          <Circle
            key={categoryId}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={CATEGORY_APPEARANCES[categoryId].color}
            strokeWidth={THICKNESS}
            strokeDasharray={[length, CIRCUMFERENCE]}
            strokeDashoffset={-startOffset}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Spent
      </Text>
      <Text
        variant="subtitle"
        allowFontScaling={false}
        style={{ fontSize: getFittingFontSize(spentText, MAX_AMOUNT_WIDTH, MAX_AMOUNT_FONT_SIZE) }}
      >
        {spentText}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {countText}
      </Text>
    </View>
  );
}
