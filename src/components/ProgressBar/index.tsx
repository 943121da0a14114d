import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { applyOpacity, useTheme, type ColorName } from '@/lib/theme';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accentFill' }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={applyOpacity(colors.textPrimary, 0.1)}
      />
    </View>
  );
}
