import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // Takes nearly all free space beside the input. A wrapped input still fills its own line.
  category: { flexGrow: 1000, flexShrink: 1, minWidth: 168 },
  text: { flexShrink: 1 },
  input: { flexGrow: 1 },
});
