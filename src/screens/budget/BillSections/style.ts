import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  // With large text the label wraps, which leaves room for the bill's name.
  payButton: { maxWidth: 100, marginVertical: spacing.sm, paddingHorizontal: spacing.md },
});
