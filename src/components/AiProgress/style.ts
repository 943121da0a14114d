import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 1 },
});
