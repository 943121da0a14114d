import { getStatement } from '@/lib/database/repositories/sharedLedger';
import { getStatementFileName, type StatementNames } from '@/lib/domain/coparenting/statement';
import { formatStatementCsv } from '@/lib/domain/coparenting/statementCsv';
import { formatStatementHtml } from '@/lib/domain/coparenting/statementHtml';
import { createDateFormatter } from '@/lib/domain/dateFormatter';
import { getLocalDate, type DateRange } from '@/lib/domain/dates';
import { createMoneyFormatter } from '@/lib/domain/money/moneyFormatter';

import { api, createQueryFn, type StoreContext } from './api';
import { loadSettings } from './settings';
import { LEDGER_TAGS } from './sharedLedger';

interface StatementRequest {
  range: DateRange;
  names: StatementNames;
}

async function shareStatementPdf(context: StoreContext, { range, names }: StatementRequest) {
  const { currency, amountFractionDigits: fractionDigits } = await loadSettings(context);
  const locale = context.getLocale();
  const html = formatStatementHtml(await getStatement(context.database, range), {
    names,
    currency,
    today: getLocalDate(context.clock.getNow()),
    money: createMoneyFormatter(currency, { locale: locale.languageTag, fractionDigits }),
    dates: createDateFormatter(locale),
  });
  await context.files.sharePdf({ fileName: getStatementFileName(range, 'pdf'), html });
}

async function shareStatementCsv(context: StoreContext, { range, names }: StatementRequest) {
  const { currency, amountFractionDigits: fractionDigits } = await loadSettings(context);
  const statement = await getStatement(context.database, range);
  await context.files.shareTextFile({
    fileName: getStatementFileName(range, 'csv'),
    mimeType: 'text/csv',
    text: formatStatementCsv(statement, { names, currency, fractionDigits }),
  });
}

const statementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStatement: build.query({
      queryFn: createQueryFn(({ database }, range: DateRange) => getStatement(database, range)),
      providesTags: LEDGER_TAGS,
    }),
    shareStatementPdf: build.mutation({ queryFn: createQueryFn(shareStatementPdf) }),
    shareStatementCsv: build.mutation({ queryFn: createQueryFn(shareStatementCsv) }),
  }),
});

export const { useGetStatementQuery, useShareStatementPdfMutation, useShareStatementCsvMutation } =
  statementsApi;
