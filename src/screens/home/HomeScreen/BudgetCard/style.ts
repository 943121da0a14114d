import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  captions: { rowGap: 0, paddingTop: spacing.xs },
  caption: { flexShrink: 1 },
  bills: { width: '100%', textAlign: 'right' },
});
