import type { ReactNode } from 'react';

import { AiFailure } from '@/components/AiFailure';
import { AiProgress } from '@/components/AiProgress';

interface GenerationStatusProps {
  request: { isRunning: boolean; errorCode: string | null; cancel: () => void };
  /** The footer's buttons, which give way to the progress card. */
  children: ReactNode;
}

export function GenerationStatus({ request, children }: GenerationStatusProps) {
  if (request.isRunning)
    return <AiProgress title="Writing your recipe" onCancel={request.cancel} />;
  return (
    <>
      {request.errorCode && <AiFailure errorCode={request.errorCode} />}
      {children}
    </>
  );
}
