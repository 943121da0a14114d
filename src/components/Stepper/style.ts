import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
  controls: { marginLeft: 'auto' },
  value: { minWidth: 48, alignItems: 'center' },
});
