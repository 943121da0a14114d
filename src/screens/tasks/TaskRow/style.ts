import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

const CHECKBOX_WIDTH = 54;

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: CHECKBOX_WIDTH, justifyContent: 'center', paddingLeft: spacing.lg },
  pressedCheckbox: { opacity: 0.6 },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
  actions: { rowGap: 0, marginTop: -10, paddingLeft: CHECKBOX_WIDTH - spacing.xs },
  skipButton: { justifyContent: 'flex-start' },
});
