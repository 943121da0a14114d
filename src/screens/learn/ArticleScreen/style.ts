import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  article: { gap: spacing.lg, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  titleBlock: { gap: spacing.md },
});
