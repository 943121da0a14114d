import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm },
});
