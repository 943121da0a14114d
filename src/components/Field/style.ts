import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
