import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  feature: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 1 },
});
