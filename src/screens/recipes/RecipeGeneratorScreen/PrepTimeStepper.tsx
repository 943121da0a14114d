import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { stepPrepMinutes } from '@/lib/domain/recipes/preferences';

interface PrepTimeStepperProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function PrepTimeStepper({ minutes, onChange }: PrepTimeStepperProps) {
  return (
    <Stepper
      label="Max minutes"
      isAtMinimum={stepPrepMinutes(minutes, -1) === minutes}
      isAtMaximum={stepPrepMinutes(minutes, 1) === minutes}
      onStep={(direction) => onChange(stepPrepMinutes(minutes, direction))}
    >
      <Text variant="rowTitle" aria-live="polite" isTabular>
        {minutes}
      </Text>
    </Stepper>
  );
}
