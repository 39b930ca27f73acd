import { StyleSheet, View } from 'react-native';
import { cardShadow, colours, radii, space } from '../styles/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Card({ title, onPress, style, children, ...props }) {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface onPress={onPress} style={[styles.card, style]} {...props}>
      {title && <Text variant="heading">{title}</Text>}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.l,
    gap: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: cardShadow,
  },
});
