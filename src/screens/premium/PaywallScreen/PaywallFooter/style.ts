import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  // The 44 pt targets extend into the footer's gap and padding.
  links: { justifyContent: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
