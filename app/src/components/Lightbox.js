import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';

/** A photo at full screen. */
export function Lightbox({ photo, label, onClose }) {
  // A Modal is outside the provider's native view, so a SafeAreaView in it can measure no insets.
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <IconButton
          icon="close"
          label="Close the photo"
          colour={colours.onDark}
          onPress={onClose}
          style={styles.close}
        />
        <Photo photo={photo} full fit="contain" label={label} style={layout.fill} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.text },
  close: { alignSelf: 'flex-end', margin: space.s },
});
