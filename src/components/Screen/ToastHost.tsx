import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { CurrentToastContext, useToast } from '@/hooks/useToast';

import { useStyles } from './style';

/** Each screen draws the toast itself, because an iOS modal covers views outside its own tree. */
export function ToastHost({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, isError, action } = toast;
  return (
    <View role="alert" style={[styles.toast, { bottom }]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="label" style={styles.toastMessage}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
