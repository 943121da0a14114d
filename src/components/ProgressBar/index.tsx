import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { applyOpacity, useTheme } from '@/lib/theme';

const BAR_HEIGHT = 10;

/** The progress of a long operation, from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.accentFill}
        unfilledColor={applyOpacity(colors.textPrimary, 0.1)}
      />
    </View>
  );
}
