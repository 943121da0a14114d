import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useDateFormatter } from '@/hooks/useSettings';
import type { DateRange } from '@/lib/domain/dates';
import { listRangePresets } from '@/lib/domain/groceries/groceryList';

const BOUNDS = [
  { key: 'fromDate', label: 'First day' },
  { key: 'toDate', label: 'Last day' },
] as const;

interface RangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  errorMessage: string | undefined;
}

export function RangeFields({ value, onChange, errorMessage }: RangeFieldsProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const presets = listRangePresets(useToday());
  const [editedBound, setEditedBound] = useState<(typeof BOUNDS)[number] | null>(null);

  return (
    <Column>
      <Row wraps role="radiogroup" aria-label="Days">
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.fromDate === value.fromDate && range.toDate === value.toDate}
            onPress={() => onChange(range)}
          />
        ))}
      </Row>
      <ListCard>
        {BOUNDS.map((bound) => (
          <ListRow
            key={bound.key}
            title={bound.label}
            subtitle={formatDate(value[bound.key], 'long')}
            hasChevron
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ListCard>
      <FieldMessage errorMessage={errorMessage} />
      {editedBound && (
        <DatePicker
          title={editedBound.label}
          mode="date"
          value={value[editedBound.key]}
          onConfirm={(date) => {
            setEditedBound(null);
            onChange({ ...value, [editedBound.key]: date });
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </Column>
  );
}
