import { EditorLoader } from '@/components/EditorLoader';
import { useDateFormatter } from '@/hooks/useSettings';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetMonthOverviewQuery } from '@/store/budgets';

import { CapsForm } from './CapsForm';

export function CategoryCapsScreen({ route }: StackScreenProps<'CategoryCaps'>) {
  const { month } = route.params;
  const title = `${useDateFormatter().formatDate(month, 'month')} caps`;
  const overviewQuery = useGetMonthOverviewQuery(month);
  return (
    <EditorLoader title={title} query={overviewQuery}>
      {(overview) => <CapsForm title={title} overview={overview} />}
    </EditorLoader>
  );
}
