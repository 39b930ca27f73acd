import { Modal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';

/** A photo at full screen. */
export const Lightbox = ({ photo, label, onClose }) => (
  <Modal animationType="fade" aria-label={label} onRequestClose={onClose}>
    <SafeAreaView style={styles.backdrop}>
      <IconButton
        icon="close"
        label="Close the photo"
        colour={colours.onDark}
        onPress={onClose}
        style={styles.close}
      />
      <Photo photo={photo} full fit="contain" label={label} style={layout.fill} />
    </SafeAreaView>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.text },
  close: { alignSelf: 'flex-end', margin: space.s },
});
