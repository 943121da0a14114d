import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { OccurrenceStatus } from '@/lib/domain/tasks/choreChart';
import type { ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { useStyles } from './style';

const STATUS_ICONS: Partial<Record<OccurrenceStatus, { name: IconName; color: ColorName }>> = {
  done: { name: 'checkmark', color: 'surface' },
  missed: { name: 'close', color: 'danger' },
  skipped: { name: 'remove', color: 'textSecondary' },
  away: { name: 'briefcase', color: 'info' },
};

interface StatusMarkProps {
  /** Undefined on a day without an occurrence. */
  status: OccurrenceStatus | undefined;
  size?: number;
}

export function StatusMark({ status, size = 28 }: StatusMarkProps) {
  const styles = useStyles();
  const icon = status && STATUS_ICONS[status];
  return (
    <View style={[styles.circle, status && styles[status], { width: size, height: size }]}>
      {icon && <Icon {...icon} size={Math.round(size * 0.58)} />}
      {!status && <View style={styles.dot} />}
    </View>
  );
}
