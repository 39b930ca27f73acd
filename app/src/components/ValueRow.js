import { View } from 'react-native';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { Text } from './Text';

/** A `label` on the left and a `value` on the right. `isTotal` emphasises both. */
export const ValueRow = ({ label, detail, value, isTotal }) => (
  <View
    accessible
    role="group"
    aria-label={[label, detail, value].filter(Boolean).join(', ')}
    style={layout.spread}
  >
    <View style={layout.shrink}>
      <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </View>
    <Text variant={isTotal ? 'figure' : 'body'} colour={isTotal ? colours.primary : colours.text}>
      {value}
    </Text>
  </View>
);
