import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { useToday } from '@/hooks/useClock';
import { listStatementPeriods } from '@/lib/domain/coparenting/statement';
import type { DateRange } from '@/lib/domain/dates';

interface StatementPeriodFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function StatementPeriodFields({ range, onChange }: StatementPeriodFieldsProps) {
  const today = useToday();
  const { fromDate, toDate } = range;
  return (
    <>
      <Field label="Period">
        <Row wraps role="radiogroup" aria-label="Period">
          {listStatementPeriods(today).map((period) => (
            <Chip
              key={period.label}
              label={period.label}
              isSelected={period.range.fromDate === fromDate && period.range.toDate === toDate}
              onPress={() => onChange(period.range)}
            />
          ))}
        </Row>
      </Field>
      <Row wraps>
        <DateField
          label="From"
          maximumDate={today}
          value={fromDate}
          onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
        />
        <DateField
          label="To"
          minimumDate={fromDate}
          maximumDate={today}
          value={toDate}
          onChange={(date) => onChange({ fromDate, toDate: date })}
        />
      </Row>
    </>
  );
}
