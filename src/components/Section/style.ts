import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  title: { flexShrink: 1, paddingVertical: 6 },
  // The 44 pt target extends into the gaps around the header, so all headers have one height.
  action: { marginVertical: -5, marginRight: -spacing.xs },
});
