import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { tileStyles } from './tileStyles';

/** A photo that is uploading, or whose upload failed. */
export function UploadTile({ upload: { uri, progress, errorMessage }, onRetry, onRemove }) {
  const percent = Math.round(progress * 100);
  return (
    <View style={tileStyles.tile}>
      <Image source={{ uri }} accessibilityLabel="" style={[tileStyles.image, styles.preview]} />
      {errorMessage ? (
        <View style={tileStyles.bar}>
          <Text variant="label" colour={colours.error} numberOfLines={1} style={layout.fill}>
            Failed
          </Text>
          <IconButton icon="refresh" label="Retry the upload" onPress={onRetry} />
          <IconButton icon="trash-can-outline" label="Remove the failed photo" onPress={onRemove} />
        </View>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading a photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[tileStyles.bar, styles.progress]}
        >
          <View style={styles.track}>
            <View style={[styles.indicator, { width: `${percent}%` }]} />
          </View>
          <Text variant="caption">{percent}%</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { opacity: 0.5 },
  progress: { gap: space.s, paddingRight: space.s },
  track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colours.stone },
  indicator: { height: '100%', backgroundColor: colours.primary },
});
