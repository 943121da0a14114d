import type { InsightsReply } from '../src/endpoints/insights.js';
import type { SpendingSummary } from '../src/endpoints/spendingSummary.js';

type Insight = InsightsReply['items'][number];

const GENERAL_TIPS: Insight[] = [
  {
    kind: 'tip',
    text: 'Plan three dinners before your next grocery trip. A short list makes midweek takeout easier to skip.',
  },
  {
    kind: 'tip',
    text: 'Take five minutes this week to look over your subscriptions, and pause one you haven’t used lately.',
  },
];

function describeBudget({ percentOfBudget, isOverBudget }: SpendingSummary): Insight {
  if (percentOfBudget === null) {
    return {
      kind: 'tip',
      text: 'Set a budget for this month. Even a rough number shows you how much room you have.',
    };
  }
  if (isOverBudget || percentOfBudget >= 90) {
    return {
      kind: 'warning',
      text: `You’ve used ${percentOfBudget}% of your budget. Cover the essentials first, and see what can wait until next month.`,
    };
  }
  return {
    kind: 'tip',
    text: `You’ve used ${percentOfBudget}% of your budget so far. A quick look each Sunday keeps the rest easy to plan.`,
  };
}

function describeLargestCategory({ categories: [largest] }: SpendingSummary): Insight[] {
  if (!largest?.percentOfSpending) return [];
  const text = `${largest.name} is your largest category, at ${largest.percentOfSpending}% of spending. Setting it aside first shows what’s left for everything else.`;
  return [{ kind: 'tip', text }];
}

function describeIncreases({ categories }: SpendingSummary): Insight[] {
  return categories.flatMap(({ name, percentChangeFromLastMonth: percentChange }): Insight[] => {
    if (percentChange === null || percentChange < 25) return [];
    const text = `${name} is up ${percentChange}% from last month. If that wasn’t a one-time cost, a category cap can help.`;
    return [{ kind: 'warning', text }];
  });
}

/** Fills fixed sentences with the summary's percentages, so that they match the Budget screen. */
export function createFixedInsights(summary: SpendingSummary): InsightsReply {
  return {
    items: [
      describeBudget(summary),
      ...describeIncreases(summary).slice(0, 1),
      ...describeLargestCategory(summary),
      ...GENERAL_TIPS,
    ],
  };
}
