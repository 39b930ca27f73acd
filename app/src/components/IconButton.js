import { StyleSheet } from 'react-native';
import { layout } from '../styles/layout';
import { sizes } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export const IconButton = ({ icon, label, colour, backgroundColor, disabled, onPress, style }) => (
  <Tappable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[layout.centre, styles.button, { backgroundColor }, disabled && styles.disabled, style]}
  >
    <Icon name={icon} size={24} colour={colour} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch / 2 },
  disabled: { opacity: 0.3 },
});
