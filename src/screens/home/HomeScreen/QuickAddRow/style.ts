import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 48, gap: spacing.xs, paddingHorizontal: spacing.md },
});
