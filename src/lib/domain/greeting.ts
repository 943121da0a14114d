import type { ClockTime } from './dates';

export function getGreeting(time: ClockTime): string {
  if (time < '04:00' || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}
