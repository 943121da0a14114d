import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/Banner';
import type { AiErrorCode } from '@/lib/api/aiClient';
import { getWriteErrorMessage } from '@/lib/domain/errors';

type Failure = ComponentProps<typeof Banner> & { title: string };

const FAILURES: Record<AiErrorCode | 'storageFull', Failure> = {
  offline: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Needs a connection',
    message: 'Connect to Wi-Fi or mobile data, then try again.',
  },
  generationFailed: {
    tone: 'danger',
    title: 'Couldn’t generate, try again',
    message: 'No usable answer came back.',
  },
  invalidRequest: {
    tone: 'danger',
    title: 'We couldn’t use those details',
    message: 'Try changing them. If this keeps happening, update Nestkeep.',
  },
  premiumRequired: {
    tone: 'warning',
    icon: 'lock-closed',
    title: 'We couldn’t confirm Premium',
    message: 'Your subscription may have ended. Restore or renew it to continue.',
  },
  rateLimited: {
    tone: 'warning',
    icon: 'time',
    title: 'Too many requests just now',
    message: 'Give it a minute, then try again.',
  },
  quotaExceeded: {
    tone: 'warning',
    icon: 'time',
    title: 'That’s today’s limit',
    message: 'You can ask for more tomorrow. Everything you saved is still here.',
  },
  storageFull: {
    tone: 'danger',
    title: 'Couldn’t save the result',
    message: getWriteErrorMessage({ code: 'storageFull' }),
  },
};

/** Has no retry action: each screen keeps its own button for that. */
export function AiFailure({ errorCode }: { errorCode: string }) {
  const navigation = useNavigation();
  const failure = (FAILURES as Record<string, Failure>)[errorCode] ?? FAILURES.generationFailed;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(failure.title);
  }, [failure]);

  const paywallAction = {
    label: 'Check subscription',
    onPress: () => navigation.navigate('Paywall'),
  };
  return (
    <Banner {...failure} action={errorCode === 'premiumRequired' ? paywallAction : undefined} />
  );
}
