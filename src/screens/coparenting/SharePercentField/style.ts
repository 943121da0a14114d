import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  input: { flex: 1 },
  unit: { paddingRight: spacing.lg },
});
