import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme';

export const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
