import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  captions: { paddingTop: spacing.xs },
  caption: { flexShrink: 1 },
});
