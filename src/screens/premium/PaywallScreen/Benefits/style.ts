import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%' },
  title: { flexShrink: 1 },
});
