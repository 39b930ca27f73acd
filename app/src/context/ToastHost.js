import { createContext, use, useCallback, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../components/Text';
import { announceText } from '../hooks/useAnnouncement';
import { colours, fonts, sizes, space } from '../styles/theme';

const ToastContext = createContext(null);
const ClearanceContext = createContext(null);
/** The height of the tab bar, or of a footer with one button. A toast always clears it. */
export const BOTTOM_BAR_HEIGHT = 72;
const TOAST_DURATION_MS = 6000;

/** Returns `showToast(text, action?)`, where `action` is `{ label, onPress }`. A toast replaces the previous one. */
export const useShowToast = () => use(ToastContext);

/** Keeps toasts `clearance` points above the bottom safe area. A `clearance` of 0 has no effect. */
export function useToastClearance(clearance) {
  const setClearance = use(ClearanceContext);
  useEffect(() => {
    if (clearance === 0) return undefined;
    setClearance(clearance);
    return () => setClearance(0);
  }, [clearance, setClearance]);
}

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(0);
  const bottom = Math.max(clearance, BOTTOM_BAR_HEIGHT) + space.s;
  const showToast = useCallback((text, action) => {
    // Snackbar is a live region, which iOS does not support.
    if (Platform.OS === 'ios') announceText(text);
    const keyboardHeight = Keyboard.isVisible() ? Keyboard.metrics().height : 0;
    setToast((previous) => ({ text, action, keyboardHeight, id: (previous?.id ?? 0) + 1 }));
  }, []);

  return (
    <ToastContext value={showToast}>
      <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((latest) => (latest === toast ? null : latest))}
          action={
            toast.action && { ...toast.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
          }
          wrapperStyle={[styles.wrapper, { bottom: bottom + toast.keyboardHeight }]}
          style={styles.toast}
        >
          <Text colour={colours.onDark}>{toast.text}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 520 },
  toast: { marginHorizontal: space.l },
  action: { minHeight: sizes.touch },
  actionLabel: { fontFamily: fonts.strong, fontSize: 16 },
});
