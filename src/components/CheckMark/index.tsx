import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import { useStyles } from './style';

/** The circle of a checkbox or radio. The control around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={17} color="surface" />}
    </View>
  );
}
