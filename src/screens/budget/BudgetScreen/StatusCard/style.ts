import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  figure: { flexGrow: 1, minWidth: '27%', justifyContent: 'center' },
});
