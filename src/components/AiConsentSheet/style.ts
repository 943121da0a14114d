import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  button: { flexGrow: 1 },
});
