import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colours, sizes } from '../../styles/theme';
import { tileStyles } from './tileStyles';

/** An uploaded photo. The one at `index` 0 is the cover. */
export const PhotoTile = ({ photo, index, onMakeCover, onRemove }) => (
  <View style={tileStyles.tile}>
    <Photo photo={photo} label={`Photo ${index + 1}`} style={tileStyles.image} />
    <View style={tileStyles.bar}>
      {index === 0 ? (
        <Pill label="Cover" tone="good" icon="star" />
      ) : (
        <Tappable
          aria-label={`Make cover: photo ${index + 1}`}
          onPress={onMakeCover}
          style={styles.coverButton}
        >
          <Text variant="label" colour={colours.primary}>
            Make cover
          </Text>
        </Tappable>
      )}
      <IconButton icon="trash-can-outline" label={`Remove photo ${index + 1}`} onPress={onRemove} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  coverButton: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
});
