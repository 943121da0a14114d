import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const DIAMETER = 196;

export const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    marginVertical: spacing.xs,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
});
