import { StyleSheet, View } from 'react-native';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, space, tones } from '../../styles/theme';

const WARNING_TEXT =
  'Sharing a phone number or email? Only bookings made in Maplehound are insured and supported.';

/** The action is below the text, because beside it the text would fill a small phone's space above the keyboard. */
export function ContactWarning({ onConfirm }) {
  useAnnouncement(WARNING_TEXT);
  return (
    <View style={styles.warning}>
      <Strip tone="warning" icon="shield-alert-outline">
        {WARNING_TEXT}
      </Strip>
      <Tappable onPress={onConfirm} style={styles.action}>
        <Text variant="label" colour={tones.warning.foreground}>
          Send anyway
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { borderRadius: radii.control, backgroundColor: tones.warning.background },
  action: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touch,
    marginTop: -space.l,
    paddingHorizontal: space.l,
  },
});
