import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  total: { paddingHorizontal: spacing.xs },
});
