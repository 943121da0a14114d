import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsPremium } from '@/hooks/usePremium';
import { useRemoteRequest } from '@/hooks/useRemoteRequest';
import { useToast } from '@/hooks/useToast';
import type { PlanId } from '@/lib/domain/premium/entitlement';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import {
  loadPlans,
  purchasePlan,
  restorePurchase,
  useGetSubscriptionQuery,
} from '@/store/subscription';

export function usePaywallController({ navigation, route }: StackScreenProps<'Paywall'>) {
  const showToast = useToast();
  const subscriptionQuery = useGetSubscriptionQuery();
  const isPremium = useIsPremium();
  const [wasPremiumOnOpen] = useState(isPremium);
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');

  const plansRequest = useRemoteRequest(loadPlans);
  const purchaseRequest = useRemoteRequest(purchasePlan);
  const restoreRequest = useRemoteRequest(restorePurchase, {
    onSuccess: () => wasPremiumOnOpen && showToast({ message: 'Your subscription is up to date.' }),
  });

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
  const isOfferVisible = status === 'none' || status === 'lapsed' || shouldContinue;
  const requestPlans = useEffectEvent(() => plansRequest.start());
  useEffect(() => {
    if (isOfferVisible) requestPlans();
  }, [isOfferVisible]);

  const plans = plansRequest.data;
  return {
    subscriptionQuery,
    isOfferVisible,
    plans,
    hasPlansError: plansRequest.errorCode !== null,
    reloadPlans: () => plansRequest.start(),
    selectedPlan: plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0],
    selectPlan,
    purchase(planId: PlanId) {
      restoreRequest.cancel();
      purchaseRequest.start(planId);
    },
    restore() {
      purchaseRequest.cancel();
      restoreRequest.start();
    },
    isPurchasing: purchaseRequest.isRunning,
    isRestoring: restoreRequest.isRunning,
    isBusy: purchaseRequest.isRunning || restoreRequest.isRunning || shouldContinue,
    errorCode: purchaseRequest.errorCode ?? restoreRequest.errorCode,
  };
}

export type PaywallController = ReturnType<typeof usePaywallController>;
