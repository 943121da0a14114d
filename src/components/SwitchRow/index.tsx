import { Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useTheme } from '@/lib/theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.textSecondary, true: colors.accentFill }}
            thumbColor={colors.onAccent}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
