import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
