import { useController, useWatch } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { suggestMeals } from '@/lib/domain/meals/meal';
import { useListRecentMealsQuery } from '@/store/meals';

import type { MealFormControl } from '../useMealForm';

interface QuickLogFieldsProps {
  control: MealFormControl;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function QuickLogFields({ control, autoFocus, onSubmit }: QuickLogFieldsProps) {
  const { data: recentMeals = [] } = useListRecentMealsQuery();
  const slot = useWatch({ control, name: 'slot' });
  const { value: text, onChange } = useController({ control, name: 'text' }).field;
  const suggestions = suggestMeals(recentMeals, { slot, text });
  return (
    <>
      <TextField
        control={control}
        name="text"
        label="What’s on the menu?"
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <Field label="Recent meals">
          <Row wraps>
            {suggestions.map((title) => (
              <Chip key={title} label={title} onPress={() => onChange(title)} />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
