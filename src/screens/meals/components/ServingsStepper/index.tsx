import { useController } from 'react-hook-form';

import { CountStepper } from '@/components/Stepper';

import type { MealFormControl } from '../../useMealForm';

const MAX_SERVINGS = 99;

export function ServingsStepper({ control }: { control: MealFormControl }) {
  const { value, onChange } = useController({ control, name: 'servings' }).field;
  return <CountStepper label="Servings" value={value} maximum={MAX_SERVINGS} onChange={onChange} />;
}
