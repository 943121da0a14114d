import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useIsPremium } from '@/hooks/usePremium';
import { useToast } from '@/hooks/useToast';
import { summarizeError } from '@/lib/domain/errors';
import type { PlanId } from '@/lib/domain/premium/entitlement';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import {
  useGetSubscriptionQuery,
  useListPlansQuery,
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} from '@/store/subscription';

export function usePaywallController({ navigation, route }: StackScreenProps<'Paywall'>) {
  const showToast = useToast();
  const subscriptionQuery = useGetSubscriptionQuery();
  const [purchasePlan, purchaseState] = usePurchasePlanMutation();
  const [restorePurchase, restoreState] = useRestorePurchaseMutation();
  const isPremium = useIsPremium();
  const [wasPremiumOnOpen] = useState(isPremium);
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');

  const destination = route.params?.destination;
  // Follows the entitlement, so that a restore and an approved pending purchase also continue.
  const shouldContinue = isPremium && (!wasPremiumOnOpen || destination !== undefined);
  const continueToDestination = useEffectEvent(() => {
    playConfirmationHaptic();
    showToast({ message: 'Welcome to Nestkeep Premium.' });
    if (destination)
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    else navigation.goBack();
  });
  useEffect(() => {
    if (shouldContinue) continueToDestination();
  }, [shouldContinue]);

  const status = subscriptionQuery.data?.status;
  // The offer also stays in place while the screen animates out.
  const isOfferVisible = status === 'none' || status === 'lapsed' || shouldContinue;
  const plansQuery = useListPlansQuery(undefined, { skip: !isOfferVisible });
  const plans = plansQuery.data;

  const purchasing = useAction((planId: PlanId) => {
    restoreState.reset();
    return purchasePlan(planId);
  });
  const restoring = useAction(async () => {
    purchaseState.reset();
    const { error } = await restorePurchase();
    if (!error && wasPremiumOnOpen) showToast({ message: 'Your subscription is up to date.' });
  });
  const error = purchaseState.error ?? restoreState.error;

  return {
    subscriptionQuery,
    isOfferVisible,
    plans,
    hasPlansError: plansQuery.isError && !plansQuery.isFetching,
    reloadPlans: () => void plansQuery.refetch(),
    selectedPlan: plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0],
    selectPlan,
    purchase: purchasing.run,
    restore: restoring.run,
    isPurchasing: purchasing.isRunning,
    isRestoring: restoring.isRunning,
    isBusy: purchasing.isRunning || restoring.isRunning || shouldContinue,
    errorCode: error && summarizeError(error).code,
  };
}

export type PaywallController = ReturnType<typeof usePaywallController>;
