import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FieldMessage } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { useToday } from '@/hooks/useClock';
import type { DateRange } from '@/lib/domain/dates';
import { listRangePresets } from '@/lib/domain/groceries/groceryList';

interface RangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  errorMessage: string | undefined;
}

export function RangeFields({ value, onChange, errorMessage }: RangeFieldsProps) {
  const presets = listRangePresets(useToday());
  const selectedPreset = presets.find(
    ({ range }) => range.fromDate === value.fromDate && range.toDate === value.toDate,
  );
  return (
    <>
      <Row wraps role="radiogroup" aria-label="Days">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset.range)}
          />
        ))}
      </Row>
      <Column gap="sm">
        <Row wraps gap="md">
          <DateField
            label="First day"
            value={value.fromDate}
            onChange={(fromDate) => onChange({ ...value, fromDate })}
          />
          <DateField
            label="Last day"
            value={value.toDate}
            onChange={(toDate) => onChange({ ...value, toDate })}
          />
        </Row>
        <FieldMessage errorMessage={errorMessage} />
      </Column>
    </>
  );
}
