import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  shrinking: { flexShrink: 1 },
});
