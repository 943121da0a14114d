import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns the function that shows a toast, or hides the current one when given null. */
export function useToast() {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
