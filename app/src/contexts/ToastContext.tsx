import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Action } from '../components/common/Notice';
import { Toast } from '../components/common/Toast';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const ToastContext = createContext<(message: string, action?: Action) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string; action?: Action }>();

  const show = useCallback((message: string, action?: Action) => {
    const onPress = () => {
      setToast(undefined);
      action?.onPress();
    };
    setToast({ message, action: action && { label: action.label, onPress } });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useToast() {
  return useContext(ToastContext);
}
