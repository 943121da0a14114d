import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
});
