import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/Banner';
import type { BillingErrorCode } from '@/lib/services/billing';

type Message = Pick<ComponentProps<typeof Banner>, 'tone' | 'icon' | 'message'>;

const MESSAGES: Record<string, Message> = {
  purchaseCancelled: { tone: 'info', message: 'Canceled. You weren’t charged.' },
  purchasePending: {
    tone: 'info',
    icon: 'time',
    message: 'Your payment is waiting for approval. Premium unlocks as soon as it goes through.',
  },
  purchaseRefused: {
    tone: 'danger',
    message: 'The store couldn’t complete that. Check your payment method and try again.',
  },
  storeUnreachable: {
    tone: 'danger',
    message: 'We couldn’t reach the store. Check your connection and try again.',
  },
  nothingToRestore: {
    tone: 'info',
    message: 'We found no active subscription on this store account.',
  },
  // The store may already have charged by the time that the entitlement fails to save.
  storageFull: {
    tone: 'danger',
    message: 'Your phone is out of storage. Free up some space, then tap Restore.',
  },
} satisfies Record<BillingErrorCode | 'storageFull', Message>;

const FALLBACK_MESSAGE: Message = {
  tone: 'danger',
  message: 'Something went wrong. If you were charged, tap Restore.',
};

export function StoreMessage({ errorCode }: { errorCode: string }) {
  const banner = MESSAGES[errorCode] ?? FALLBACK_MESSAGE;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(banner.message);
  }, [banner]);
  return <Banner {...banner} />;
}
