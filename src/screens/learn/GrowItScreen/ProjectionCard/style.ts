import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  total: { flexGrow: 1, minWidth: '35%', gap: 1 },
});
