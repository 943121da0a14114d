import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { BudgetProgress } from '@/lib/domain/budget/status';
import { useTheme } from '@/lib/theme';

import { STATUS_APPEARANCES } from '../statusAppearances';
import { BAR_HEIGHT, useStyles } from './style';

/** The spent part of the budget, with a marker at the elapsed part of the month. */
export function SpendingBar({ progress }: { progress: BudgetProgress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, spentRatio, spentPercent, pace } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Budget spent"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(spentPercent, 100)}
      style={styles.container}
    >
      <Bar
        progress={Math.min(spentRatio, 1)}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[STATUS_APPEARANCES[status].color]}
        unfilledColor={colors.border}
      />
      {pace < 1 && <View style={[styles.paceMarker, { left: `${100 * pace}%` }]} />}
    </View>
  );
}
