import { useCurrentTime, useToday } from '@/hooks/useClock';
import type { LocalNow } from '@/lib/domain/tasks/task';

export function useLocalNow(): LocalNow {
  return { today: useToday(), time: useCurrentTime() };
}
