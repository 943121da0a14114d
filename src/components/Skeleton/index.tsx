import { View } from 'react-native';

import { useStyles } from './style';

/** Stands in for loading content with one empty card per entry of `cardHeights`. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.container}>
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      ))}
    </View>
  );
}
