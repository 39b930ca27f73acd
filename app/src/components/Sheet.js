import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/device';
import { layout } from '../styles/layout';
import { colours, radii, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A modal: a bottom sheet on a phone, centred when wide or `floating`. Mount it only while open. iOS presents
 * one modal at a time, so do not call `showDialog` from inside a Sheet.
 */
export function Sheet({ title, onClose, footer, floating, children }) {
  const insets = useSafeAreaInsets();
  const isCentred = useIsWide() || floating;
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, which would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  // A link or the browser's Back button can change the screen beneath the modal.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + space.xl }, isCentred && styles.centred]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.panel,
            isCentred ? [styles.floating, { marginBottom: insets.bottom }] : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" style={layout.fill}>
              {title}
            </Text>
            {!floating && <IconButton icon="close" label="Close" onPress={onClose} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center', padding: space.l },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.card,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
  floating: { width: '100%', maxWidth: 460, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: space.s,
    paddingLeft: space.l,
  },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
});
