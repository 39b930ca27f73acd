import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';

/** Asks for confirmation, because the system picker returns on the first tap and a sent photo cannot be recalled. */
export const PhotoPreviewSheet = ({ uri, onConfirm, onClose }) => (
  <Sheet
    title="Send this photo?"
    onClose={onClose}
    footer={<Button label="Send photo" onPress={onConfirm} />}
  >
    <Photo photo={{ id: uri, url: uri }} full fit="contain" label="The photo to send" style={styles.photo} />
  </Sheet>
);

const styles = StyleSheet.create({ photo: { height: 280 } });
