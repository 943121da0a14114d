import { useState } from 'react';

import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { Row } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { getMonthToDateRange } from '@/lib/domain/coparenting/statement';
import type { StackScreenProps } from '@/navigation/rootStack';
import {
  useGetStatementQuery,
  useShareStatementCsvMutation,
  useShareStatementPdfMutation,
} from '@/store/statements';

import { StatementPeriodFields } from './StatementPeriodFields';
import { StatementSummary } from './StatementSummary';
import { styles } from './style';

export function StatementScreen({ route }: StackScreenProps<'Statement'>) {
  const { coparent } = route.params;
  const today = useToday();
  const [range, setRange] = useState(getMonthToDateRange(today));
  const statementQuery = useGetStatementQuery(range);
  const [sharePdf] = useShareStatementPdfMutation();
  const [shareCsv] = useShareStatementCsvMutation();
  const pdfSharing = useInlineAction(() => sharePdf({ range, names: coparent }).unwrap());
  const csvSharing = useInlineAction(() => shareCsv({ range, names: coparent }).unwrap());

  const footer = (
    <Row wraps>
      <Button
        variant="secondary"
        label="Share CSV"
        disabled={pdfSharing.isRunning}
        isLoading={csvSharing.isRunning}
        style={styles.shareButton}
        onPress={() => void csvSharing.run()}
      />
      <Button
        label="Share PDF"
        disabled={csvSharing.isRunning}
        isLoading={pdfSharing.isRunning}
        style={styles.shareButton}
        onPress={() => void pdfSharing.run()}
      />
    </Row>
  );

  return (
    <Screen header={<StackHeader title="Statement" />} footer={footer}>
      <ScrollContent gap="lg">
        <StatementPeriodFields range={range} onChange={setRange} />
        <QueryView isInline query={statementQuery} skeleton={[250]}>
          {(statement) => <StatementSummary statement={statement} coparentName={coparent.name} />}
        </QueryView>
        <Text variant="caption" color="textSecondary" isCentered>
          The statement lists each shared cost and payment with its note. The rest of your budget
          stays private.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
