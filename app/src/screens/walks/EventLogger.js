import { formatTime } from '@maplehound/rules/format';
import { offsetOf, stampAt } from '@maplehound/rules/time';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/runtime';
import { useShowToast } from '../../context/ToastHost';
import { layout } from '../../styles/layout';
import { radii, space, tones } from '../../styles/theme';
import { toDeviceStamp } from '../../utils/localTime';
import { pickPhotos } from '../../utils/pickPhoto';
import { EVENT_APPEARANCE, countEvents } from './walkEvents';

function LogButton({ kind, count, onPress }) {
  const { label, icon, tone } = EVENT_APPEARANCE[kind];
  const { foreground: colour, background: backgroundColor } = tones[tone];
  return (
    <Tappable
      aria-label={`${label}, ${count} logged`}
      onPress={onPress}
      style={[layout.centre, styles.logButton, { backgroundColor }]}
    >
      <Icon name={icon} size={64} colour={colour} />
      <Text variant="figure" colour={colour} style={styles.logLabel}>
        {label}
      </Text>
      <Text colour={colour}>{count} logged</Text>
    </Tappable>
  );
}

/** The Pee, Poo and photo controls. `booking` is undefined when it is not cached and the device is offline. */
export function EventLogger({ walk, booking }) {
  const { tracker } = useRuntime();
  const showToast = useShowToast();
  const [dogId, setDogId] = useState(null);
  const photoCount = countEvents(walk.events, 'photo');

  const showError = (error) => showToast(error.message);

  async function undoEvent(targetId) {
    const undo = await tracker.logEvent({ kind: 'undo', targetId });
    if (!undo) showToast('The walk has ended, so that can’t be undone.');
  }

  async function logEvent(kind) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    const event = await tracker.logEvent({ kind, dogId });
    if (!event) return;
    const stamp = booking ? stampAt(event.at, offsetOf(booking.start)) : toDeviceStamp(event.at);
    showToast(`${EVENT_APPEARANCE[kind].label} logged at ${formatTime(stamp)}`, {
      label: 'Undo',
      onPress: () => undoEvent(event.id).catch(showError),
    });
  }

  async function addPhoto() {
    const [photoUri] = await pickPhotos({ preferCamera: true });
    if (!photoUri) return;
    await tracker.logEvent({ kind: 'photo', photoUri });
    showToast('Photo added.');
  }

  return (
    <>
      {booking?.dogs.length > 1 && (
        <View role="radiogroup" aria-label="Log for" style={layout.wrap}>
          <Chip label="Any dog" selected={dogId === null} onPress={() => setDogId(null)} />
          {booking.dogs.map((dog) => (
            <Chip
              key={dog.id}
              label={dog.name}
              selected={dog.id === dogId}
              onPress={() => setDogId(dog.id)}
            />
          ))}
        </View>
      )}
      <View style={layout.row}>
        {['pee', 'poo'].map((kind) => (
          <LogButton
            key={kind}
            kind={kind}
            count={countEvents(walk.events, kind)}
            onPress={() => logEvent(kind).catch(showError)}
          />
        ))}
      </View>
      <Button
        kind="outlined"
        icon="camera-outline"
        label={photoCount > 0 ? `Add a photo (${photoCount} added)` : 'Add a photo'}
        onPress={() => addPhoto().catch(showError)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  logButton: { flex: 1, minHeight: 190, padding: space.m, borderRadius: radii.pill },
  logLabel: { fontSize: 26, lineHeight: 34 },
});
