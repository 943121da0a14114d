import { listMatchingExpenses } from '@/lib/database/repositories/expenseList';
import { CATEGORY_NAMES } from '@/lib/domain/categories';
import { formatCsv, formatCsvAmount } from '@/lib/domain/csv';
import { getPeriodName, getPeriodRange, type ExportPeriod } from '@/lib/domain/exportPeriod';

import { api, createQueryFn, type StoreContext } from './api';
import { loadSettings } from './settings';

const HEADER_ROW = ['Date', 'Category', 'Amount', 'Currency', 'Note'];

async function exportExpenses(context: StoreContext, period: ExportPeriod) {
  const { currency, amountFractionDigits } = await loadSettings(context);
  const expenses = await listMatchingExpenses(context.database, {
    dateRange: getPeriodRange(period),
  });
  const rows = expenses.map(({ date, categoryId, amount, note }) => [
    date,
    CATEGORY_NAMES[categoryId],
    formatCsvAmount(amount, amountFractionDigits),
    currency,
    note,
  ]);
  await context.files.shareTextFile({
    fileName: `nestkeep-expenses-${getPeriodName(period)}.csv`,
    mimeType: 'text/csv',
    text: formatCsv([HEADER_ROW, ...rows]),
  });
}

const expenseExportApi = api.injectEndpoints({
  endpoints: (build) => ({
    exportExpenses: build.mutation({ queryFn: createQueryFn(exportExpenses) }),
  }),
});

export const { useExportExpensesMutation } = expenseExportApi;
