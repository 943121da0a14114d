import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { BillsDueSoon } from '@/screens/budget/BillsDueSoon';

import { BudgetCard } from './BudgetCard';
import { GreetingHeader } from './GreetingHeader';
import { ParentingStatusCard } from './ParentingStatusCard';
import { QuickAddRow } from './QuickAddRow';
import { TodayMealsSection } from './TodayMealsSection';
import { TodayTasksSection } from './TodayTasksSection';

export function HomeScreen() {
  return (
    <Screen header={<GreetingHeader />}>
      <ScrollContent>
        <BudgetCard />
        <QuickAddRow />
        <ParentingStatusCard />
        <TodayTasksSection />
        <TodayMealsSection />
        <BillsDueSoon />
      </ScrollContent>
    </Screen>
  );
}
