import { AiConsentSheet } from '@/components/AiConsentSheet';
import { AiFailure } from '@/components/AiFailure';
import { AiProgress } from '@/components/AiProgress';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useAiRequest } from '@/hooks/useAiRequest';
import { useIsPremium } from '@/hooks/usePremium';
import { useDateFormatter } from '@/hooks/useSettings';
import { addMonths } from '@/lib/domain/dates';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGenerateInsightsMutation, useGetInsightsQuery } from '@/store/insights';

import { InsightList } from './InsightList';

export function InsightsScreen({ navigation, route }: StackScreenProps<'Insights'>) {
  const { month } = route.params;
  const { formatDate } = useDateFormatter();
  const isPremium = useIsPremium();
  const insightsQuery = useGetInsightsQuery(month);
  const [generateInsights] = useGenerateInsightsMutation();
  const request = useAiRequest(generateInsights, { onSuccess: playConfirmationHaptic });
  const monthName = formatDate(month, 'month');
  const previousMonthName = formatDate(addMonths(month, -1), 'month');

  function renderFooter() {
    if (!insightsQuery.data) return null;
    const { hasExpenses, lastResult } = insightsQuery.data;
    if (request.isRunning)
      return <AiProgress title={`Reading ${monthName}`} onCancel={request.cancel} />;
    if (!hasExpenses) {
      return (
        <>
          {lastResult && (
            <Text variant="caption" color="textSecondary" isCentered>
              New tips need some {monthName} spending.
            </Text>
          )}
          <Button
            icon="add"
            label="Add expense"
            onPress={() => navigation.navigate('ExpenseEditor')}
          />
        </>
      );
    }
    const labelForResult =
      lastResult?.month === month ? 'Generate again' : `Generate for ${monthName}`;
    return (
      <>
        {request.errorCode && <AiFailure errorCode={request.errorCode} />}
        <Button
          icon={isPremium ? 'sparkles' : 'lock-closed'}
          label={lastResult ? labelForResult : 'Generate'}
          accessibilityHint={isPremium ? undefined : 'Needs Premium'}
          onPress={() => (isPremium ? request.start(month) : navigation.navigate('Paywall'))}
        />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title="Insights" />} footer={renderFooter()}>
      <QueryView query={insightsQuery} skeleton={[96, 96, 96]}>
        {({ hasExpenses, lastResult }) => (
          <ScrollContent>
            {lastResult && <InsightList result={lastResult} />}
            {!lastResult && hasExpenses && (
              <EmptyState
                icon="bulb-outline"
                title={`A fresh look at ${monthName}`}
                message={`${isPremium ? 'Get' : 'With Premium, get'} a few tips from your spending by category, compared with ${previousMonthName}.`}
              />
            )}
            {!lastResult && !hasExpenses && (
              <EmptyState
                icon="receipt-outline"
                title="No expenses yet"
                message={`Log some ${monthName} spending, then come back for tips.`}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      <AiConsentSheet prompt={request.consentPrompt} />
    </Screen>
  );
}
