import { StyleSheet, View } from 'react-native';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radii, sizes, space, tones } from '../../styles/theme';

/** The action is below the text, because beside it the text would fill a small phone's space above the keyboard. */
export const ContactWarning = ({ onConfirm }) => (
  <View style={styles.warning}>
    <Strip tone="warning" icon="shield-alert-outline">
      Sharing a phone number or email? Only bookings made in Maplehound are insured and supported.
    </Strip>
    <Tappable onPress={onConfirm} style={styles.action}>
      <Text variant="label" colour={tones.warning.ink}>
        Send anyway
      </Text>
    </Tappable>
  </View>
);

const styles = StyleSheet.create({
  warning: { borderRadius: radii.control, backgroundColor: tones.warning.ground },
  action: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touch,
    marginTop: -space.l,
    paddingHorizontal: space.l,
  },
});
