import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs },
  icon: { marginBottom: spacing.sm },
});
