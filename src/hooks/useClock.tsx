import { createContext, useEffect, useState, type ReactNode } from 'react';

import { getLocalDate, getLocalTime, type ClockTime, type IsoDate } from '@/lib/domain/dates';

import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

// Separate contexts, so that a screen that needs only the date does not render every minute.
const TodayContext = createContext<IsoDate | null>(null);
const TimeContext = createContext<ClockTime | null>(null);

export function ClockProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useOnForeground(() => setNow(clock.getNow()));
  useEffect(() => {
    const delayUntilNextMinute = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timer = setTimeout(() => setNow(clock.getNow()), delayUntilNextMinute);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return (
    <TodayContext value={getLocalDate(now)}>
      <TimeContext value={getLocalTime(now)}>{children}</TimeContext>
    </TodayContext>
  );
}

/** Returns the local date, refreshed at midnight and on foreground. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Returns the local time, refreshed each minute and on foreground. */
export function useCurrentTime(): ClockTime {
  return useRequiredContext(TimeContext, 'TimeContext');
}
