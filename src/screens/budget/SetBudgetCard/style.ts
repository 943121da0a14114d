import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: 20 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
});
