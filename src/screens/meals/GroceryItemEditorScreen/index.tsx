import { View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { EditorScreen } from '@/components/EditorScreen';
import { Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import type { StackScreenProps } from '@/navigation/rootStack';

import { styles } from './style';
import { useGroceryItemEditorController } from './useGroceryItemEditorController';

export function GroceryItemEditorScreen({ route }: StackScreenProps<'GroceryItemEditor'>) {
  const item = route.params?.item;
  const { editor, deletion, priceHint } = useGroceryItemEditorController(item);
  const { control } = editor.form;
  return (
    <EditorScreen
      title={item ? 'Edit item' : 'New item'}
      editor={editor}
      saveLabel="Save item"
      deletion={deletion}
    >
      <TextField
        control={control}
        name="name"
        label="Item"
        autoFocus={!item}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={editor.submit}
      />
      <Row gap="md" style={styles.measure}>
        <View style={styles.measureField}>
          <TextField
            control={control}
            name="qty"
            label="Quantity"
            placeholder="Optional"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </View>
        <View style={styles.measureField}>
          <TextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="g, cup…"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </Row>
      <AmountField
        control={control}
        name="enteredPrice"
        label="Price"
        placeholder="Optional"
        hint={priceHint}
      />
    </EditorScreen>
  );
}
