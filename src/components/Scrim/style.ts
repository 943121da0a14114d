import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
