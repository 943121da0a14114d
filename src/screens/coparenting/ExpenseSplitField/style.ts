import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
