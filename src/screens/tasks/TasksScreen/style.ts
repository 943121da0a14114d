import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  finishedLink: { alignSelf: 'center' },
});
