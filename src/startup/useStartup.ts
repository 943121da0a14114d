import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { summarizeError, type ErrorSummary } from '@/lib/domain/errors';
import type { Store } from '@/store/createStore';

import { loadFonts } from './loadFonts';
import { startSession } from './startSession';

// expo-splash-screen requires this call at module scope, before the first render.
void preventAutoHideAsync();

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; store: Store }
  | { status: 'failed'; error: ErrorSummary };

export function useStartup() {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const sessionPromise = startSession(services);
    // The system font is an acceptable substitute, so a font failure does not block startup.
    void Promise.allSettled([sessionPromise, loadFonts()]).then(([session]) => {
      setState(
        session.status === 'fulfilled'
          ? { status: 'ready', store: session.value.store }
          : { status: 'failed', error: summarizeError(session.reason) },
      );
      hideSplashScreen();
    });
    return () => {
      void sessionPromise.then(
        (session) => session.close(),
        () => undefined,
      );
    };
  }, [services, attemptCount]);

  return { state, retry: () => setAttemptCount(attemptCount + 1) };
}
