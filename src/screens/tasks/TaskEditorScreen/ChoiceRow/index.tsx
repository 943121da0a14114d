import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { IconName } from '@/lib/theme/appearances';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled: boolean;
}

/** A row that shows the selected option, and opens a sheet of all options. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>) {
  const { title, icon, options, value, onChange, disabled } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<Icon name={icon} color="accentText" />}
        hasChevron
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={title} onClose={() => setIsChoosing(false)}>
          <ListCard role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <ListRow
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={<CheckMark isChecked={option.value === value} />}
                onPress={() => {
                  setIsChoosing(false);
                  onChange(option.value);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
