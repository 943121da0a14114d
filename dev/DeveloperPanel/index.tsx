import { reloadAppAsync } from 'expo';
import { useState, useSyncExternalStore } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import type { DeveloperOptions, OptionsStore } from '../options';
import { useStyles } from './style';
import { listSwitches } from './switches';

export function DeveloperPanel({ options }: { options: OptionsStore }) {
  const styles = useStyles();
  const currentOptions = useSyncExternalStore(options.subscribe, options.get);
  const [isOpen, setIsOpen] = useState(false);
  if (!currentOptions.isPanelVisible) return null;

  return (
    <>
      <IconButton
        icon="construct-outline"
        label="Developer panel"
        style={styles.opener}
        onPress={() => setIsOpen(true)}
      />
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text variant="title">Developer panel</Text>
          {listSwitches().map(({ key, ...fieldProps }) => (
            <ChoiceField<DeveloperOptions[typeof key]>
              key={key}
              value={currentOptions[key]}
              onChange={(value) => options.update({ [key]: value })}
              {...fieldProps}
            />
          ))}
          <Button label="Restart the app" onPress={() => void reloadAppAsync()} />
          <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </>
  );
}
