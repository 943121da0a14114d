import { TabHeader } from '@/components/Header';
import { useCurrentTime, useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { getGreeting } from '@/lib/domain/greeting';

export function GreetingHeader() {
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const time = useCurrentTime();
  return <TabHeader overline={formatDate(today, 'long')} title={getGreeting(time)} />;
}
