import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Lightbox } from '../../components/Lightbox';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/theme';

export function WalkPhotos({ events }) {
  const [openPhoto, setOpenPhoto] = useState(null);
  const photos = events.filter((event) => event.photo).map((event) => event.photo);
  if (photos.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.id}
          aria-label={`Open walk photo ${index + 1}`}
          onPress={() => setOpenPhoto(photo)}
        >
          <Photo photo={photo} style={styles.thumbnail} />
        </Tappable>
      ))}
      {openPhoto && (
        <Lightbox photo={openPhoto} label="Photo from the walk" onClose={() => setOpenPhoto(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 108, height: 80, borderRadius: radii.control } });
