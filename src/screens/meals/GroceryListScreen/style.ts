import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  totalLabel: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  footerButton: { flexGrow: 1 },
});
