import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shareButton: { flexGrow: 1 },
});
