import { View } from 'react-native';
import { colours } from '../styles/theme';
import { Text } from './Text';

/** Selectable `text` under a `label`. Renders nothing when `text` is empty. */
export function LabelledText({ label, text }) {
  if (!text) return null;
  return (
    <View>
      <Text variant="label" colour={colours.quiet}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
