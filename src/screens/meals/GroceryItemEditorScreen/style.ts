import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  measure: { alignItems: 'flex-start' },
  measureField: { flex: 1 },
});
