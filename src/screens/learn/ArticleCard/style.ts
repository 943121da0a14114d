import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  text: { flex: 1, gap: 1 },
});
