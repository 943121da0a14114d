import type { PlanId } from '@/lib/domain/premium/entitlement';

export const PLAN_TEXT: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};
