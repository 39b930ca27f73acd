import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../components/Text';
import { announceText } from '../hooks/useAnnouncement';
import { colours, fonts, sizes, space } from '../styles/theme';

const ToastContext = createContext(null);
const BOTTOM_BAR_OFFSET = 80;
const TOAST_DURATION_MS = 6000;

/** Returns `showToast(text, action?)`, where `action` is `{ label, onPress }`. A toast replaces the previous one. */
export const useShowToast = () => use(ToastContext);

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((text, action) => {
    // Snackbar is a live region, which iOS does not support.
    if (Platform.OS === 'ios') announceText(text);
    const bottom = BOTTOM_BAR_OFFSET + (Keyboard.isVisible() ? Keyboard.metrics().height : 0);
    setToast((previous) => ({ text, action, bottom, id: (previous?.id ?? 0) + 1 }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((latest) => (latest === toast ? null : latest))}
          action={
            toast.action && { ...toast.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
          }
          wrapperStyle={[styles.wrapper, { bottom: toast.bottom }]}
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
