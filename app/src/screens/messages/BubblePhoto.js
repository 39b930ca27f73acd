import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { useRuntime } from '../../context/runtime';
import { colours } from '../../styles/theme';

/** Returns the outbox's copy of a queued photo. It keeps its value after the message is delivered. */
function useLocalPhoto({ id, outboxItem }) {
  const { photoStore } = useRuntime().services;
  const [uri, setUri] = useState(null);
  const isQueued = Boolean(outboxItem);
  useEffect(() => {
    if (isQueued) photoStore.getUri(id).then(setUri);
  }, [photoStore, id, isQueued]);
  return uri && { id: `local-${id}`, url: uri, thumbUrl: uri };
}

/** The uploaded photo is drawn over the local copy, so that nothing flashes while it downloads. */
export function BubblePhoto({ message, onOpen }) {
  const localPhoto = useLocalPhoto(message);
  const photo = message.photo ?? localPhoto;
  return (
    <Tappable
      aria-label="Open the photo"
      disabled={!photo}
      onPress={() => onOpen(photo)}
      style={styles.frame}
    >
      {localPhoto && <Photo photo={localPhoto} style={styles.layer} />}
      {message.photo && <Photo photo={message.photo} style={styles.layer} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { width: 224, height: 168, borderRadius: 14, overflow: 'hidden', backgroundColor: colours.stone },
  layer: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
});
