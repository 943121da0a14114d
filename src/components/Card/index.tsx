import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './style';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of a few rows with dividers between them. A long list uses `GroupedList`. */
export function ListCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
