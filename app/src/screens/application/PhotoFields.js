import { MAX_LISTING_PHOTOS, MIN_LISTING_PHOTOS } from '@maplehound/rules/schemas/application';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours, radii, space } from '../../styles/theme';
import { PhotoTile } from './PhotoTile';
import { SectionHeading } from './SectionHeading';
import { UploadTile } from './UploadTile';

/** `uploads` is the result of `usePhotoUploads(form)`. */
export function PhotoFields({ form, uploads }) {
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const cellStyle = [styles.cell, useIsWide() && styles.wideCell];
  const photos = field.value;
  const photoCount = photos.length + uploads.items.length;
  const getOtherPhotos = (photo) => photos.filter(({ id }) => id !== photo.id);
  const errorMessage =
    fieldState.error?.message ?? uploads.items.find((item) => item.errorMessage)?.errorMessage;

  return (
    <>
      <SectionHeading title="Show yourself and your home">
        Add {MIN_LISTING_PHOTOS} to {MAX_LISTING_PHOTOS} photos. The cover is what owners see in search.
      </SectionHeading>
      {errorMessage && <Strip tone="bad">{errorMessage}</Strip>}
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={cellStyle}>
            <PhotoTile
              photo={photo}
              index={index}
              onMakeCover={() => field.onChange([photo, ...getOtherPhotos(photo)])}
              onRemove={() => field.onChange(getOtherPhotos(photo))}
            />
          </View>
        ))}
        {uploads.items.map((upload) => (
          <View key={`upload-${upload.id}`} style={cellStyle}>
            <UploadTile
              upload={upload}
              onRetry={() => uploads.startUpload(upload)}
              onRemove={() => uploads.removeUpload(upload.id)}
            />
          </View>
        ))}
        {photoCount < MAX_LISTING_PHOTOS && (
          <View style={cellStyle}>
            <Tappable
              aria-label="Add photos"
              disabled={uploads.isPicking}
              onPress={uploads.addPhotos}
              style={[layout.centre, styles.addTile]}
            >
              {uploads.isPicking ? <Spinner size="small" /> : <Icon name="camera-plus-outline" size={30} />}
              <Text variant="strong" colour={colours.primary}>
                Add photos
              </Text>
              <Text variant="caption">
                {photoCount} of {MAX_LISTING_PHOTOS}
              </Text>
            </Tappable>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  wideCell: { width: '33.33%' },
  addTile: {
    flexGrow: 1,
    minHeight: 136,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.primary,
    borderRadius: radii.card,
    backgroundColor: colours.green,
  },
});
