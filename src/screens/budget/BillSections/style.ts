import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  inlineButton: { maxWidth: 100, marginVertical: spacing.sm, paddingHorizontal: spacing.md },
  stackedButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
