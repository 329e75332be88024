import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { requiredContext } from './required-context';

const SHOWN_MS = 5000;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const [ShowToastContext, useShowToast] = requiredContext<(toast: Toast | null) => void>('ToastContext');
const ShownToastContext = createContext<Toast | null>(null);

export { useShowToast };
export const useShownToast = () => use(ShownToastContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, showToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ShownToastContext value={toast}>{children}</ShownToastContext>
    </ShowToastContext>
  );
}
