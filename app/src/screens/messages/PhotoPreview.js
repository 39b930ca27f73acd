import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';

const TITLE = 'Send this photo?';

/**
 * Asks for confirmation, because the system picker returns on the first tap and a sent photo cannot be recalled.
 * It is not a Sheet: on iOS the picker resolves while it is still closing, and no Modal can open until it has.
 */
export function PhotoPreview({ uri, onConfirm, onClose }) {
  useAnnouncement(TITLE);
  return (
    <>
      <View style={layout.row}>
        <Text variant="heading" style={layout.fill}>
          {TITLE}
        </Text>
        <IconButton icon="close" label="Discard the photo" onPress={onClose} />
      </View>
      <Photo
        photo={{ id: uri, url: uri }}
        full
        fit="contain"
        label="The photo to send"
        style={styles.photo}
      />
      <Button label="Send photo" onPress={onConfirm} />
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 200 } });
