import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radius, spacing } from '../styles/metrics';

type ShowToast = (message: string) => void;

const TOAST_DURATION_MS = 3000;
/** Keeps the toast above a tab bar, footer or composer. */
const BOTTOM_BAR_CLEARANCE = 76;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly confirms an action. Errors that need a reaction belong on the screen. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires an enclosing ToastProvider');
  }
  return showToast;
}

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState({ key: 0, message: '', visible: false });
  const showToast = useCallback((message: string) => {
    setToast(({ key }) => ({ key: key + 1, message, visible: true }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast.key > 0 && (
        <Snackbar
          key={toast.key}
          visible={toast.visible}
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((current) => ({ ...current, visible: false }))}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
});
