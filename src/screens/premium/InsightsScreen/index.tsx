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
import type { InsightResult } from '@/lib/domain/premium/insights';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGenerateInsightsMutation, useGetInsightsQuery } from '@/store/insights';

import { InsightList } from './InsightList';

interface Insights {
  hasExpenses: boolean;
  lastResult: InsightResult | null;
}

export function InsightsScreen({ navigation, route }: StackScreenProps<'Insights'>) {
  const { month } = route.params;
  const { formatDate } = useDateFormatter();
  const isPremium = useIsPremium();
  const insightsQuery = useGetInsightsQuery(month);
  const [generateInsights] = useGenerateInsightsMutation();
  const request = useAiRequest(generateInsights, { onSuccess: playConfirmationHaptic });
  const monthName = formatDate(month, 'month');

  function renderContent({ hasExpenses, lastResult }: Insights) {
    if (lastResult) return <InsightList result={lastResult} />;
    if (!hasExpenses) {
      return (
        <EmptyState
          icon="receipt-outline"
          title="No expenses yet"
          message={`Once ${monthName} has some spending, come back here for tips.`}
        />
      );
    }
    const opening = isPremium ? 'Get' : 'With Premium, get';
    const previousMonthName = formatDate(addMonths(month, -1), 'month');
    return (
      <EmptyState
        icon="bulb-outline"
        title={`A fresh look at ${monthName}`}
        message={`${opening} a few tips from your spending by category, compared with ${previousMonthName}.`}
      />
    );
  }

  function getGenerateLabel(lastResult: InsightResult | null) {
    if (!lastResult) return 'Generate';
    return lastResult.month === month ? 'Generate again' : `Generate for ${monthName}`;
  }

  function renderFooter({ hasExpenses, lastResult }: Insights) {
    if (request.isRunning) {
      return <AiProgress title={`Looking at ${monthName}`} onCancel={request.cancel} />;
    }
    if (!hasExpenses) {
      return (
        <>
          {lastResult && (
            <Text variant="caption" color="textSecondary" isCentered>
              New tips need some {monthName} spending.
            </Text>
          )}
          <Button
            label="Go to Budget"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Budget', params: { month } })}
          />
        </>
      );
    }
    return (
      <>
        {request.errorCode && <AiFailure errorCode={request.errorCode} />}
        <Button
          icon={isPremium ? 'sparkles' : 'lock-closed'}
          label={getGenerateLabel(lastResult)}
          accessibilityHint={isPremium ? undefined : 'Needs Premium'}
          onPress={() => (isPremium ? request.start(month) : navigation.navigate('Paywall'))}
        />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Insights" />}
      footer={insightsQuery.data && renderFooter(insightsQuery.data)}
    >
      <QueryView query={insightsQuery} skeleton={[118, 118, 118]}>
        {(insights) => <ScrollContent>{renderContent(insights)}</ScrollContent>}
      </QueryView>
      <AiConsentSheet prompt={request.consentPrompt} />
    </Screen>
  );
}
