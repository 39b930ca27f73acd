import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with an accessibility role and pressed feedback. */
export const Tappable = ({ style, role = 'button', ...props }) => (
  <Pressable
    role={role}
    style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({ hovered: { filter: 'brightness(0.98)' }, pressed: { opacity: 0.7 } });
