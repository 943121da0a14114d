import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import type { BudgetProgress } from '@/lib/domain/budget/status';

import { STATUS_APPEARANCES } from '../statusAppearances';
import { useStyles } from './style';

/** The spent part of the budget, with a marker at the elapsed part of the month. */
export function SpendingBar({ progress }: { progress: BudgetProgress }) {
  const styles = useStyles();
  const { status, spentRatio, pace } = progress;
  return (
    <View style={styles.container}>
      <ProgressBar
        label="Budget spent"
        progress={spentRatio}
        color={STATUS_APPEARANCES[status].color}
      />
      {pace < 1 && <View style={[styles.paceMarker, { left: `${100 * pace}%` }]} />}
    </View>
  );
}
