import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
