import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
