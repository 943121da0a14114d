import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { LargeAmount } from '@/components/LargeAmount';
import { Column } from '@/components/Layout';
import { PeriodSelector } from '@/components/PeriodSelector';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { addMonths, getMonth } from '@/lib/domain/dates';
import { getPeriodName, getPeriodRange, type ExportPeriod } from '@/lib/domain/exportPeriod';
import { formatCount } from '@/lib/domain/text';
import { useExportExpensesMutation } from '@/store/expenseExport';
import { useSumExpensesQuery } from '@/store/expenses';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

function ExportSummary({ expenseCount, amount }: { expenseCount: number; amount: number }) {
  const { formatAmount } = useMoney();
  if (expenseCount === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="Nothing to export"
        message="There are no expenses in this period. Choose another one above."
      />
    );
  }
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {formatCount(expenseCount, 'expense')}
        </Text>
        <LargeAmount text={formatAmount(amount)} />
        <Text variant="caption" color="textSecondary">
          A CSV file with the date, category, amount and note of each expense. It opens in any
          spreadsheet.
        </Text>
      </Column>
    </Card>
  );
}

export function ExpenseExportScreen() {
  const { formatDate } = useDateFormatter();
  const currentMonth = getMonth(useToday());
  const [period, setPeriod] = useState<ExportPeriod>({ unit: 'month', month: currentMonth });
  const summaryQuery = useSumExpensesQuery({ dateRange: getPeriodRange(period) });
  const [exportExpenses] = useExportExpensesMutation();
  const exporting = useAction(() => exportExpenses(period).unwrap());
  const { unit, month } = period;

  return (
    <Screen
      header={<StackHeader title="Export expenses" />}
      footer={
        <>
          {exporting.errorMessage && <Banner tone="danger" message={exporting.errorMessage} />}
          <Button
            icon="share-outline"
            label="Export"
            isLoading={exporting.isRunning}
            disabled={!summaryQuery.data?.expenseCount}
            onPress={() => void exporting.run()}
          />
        </>
      }
    >
      <ScrollContent>
        <SegmentedControl
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(newUnit) => setPeriod({ unit: newUnit, month: currentMonth })}
        />
        {unit !== 'all' && (
          <PeriodSelector
            unit={unit}
            title={unit === 'month' ? formatDate(month, 'monthWithYear') : getPeriodName(period)}
            isNextDisabled={month >= currentMonth}
            onStep={(direction) =>
              setPeriod({ unit, month: addMonths(month, direction * (unit === 'year' ? 12 : 1)) })
            }
          />
        )}
        <QueryView isInline query={summaryQuery} skeleton={[152]}>
          {(summary) => <ExportSummary {...summary} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
