import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Text } from '../Text';

/** Lays out a control with `label` above, and `error` or `hint` below. */
export function FormField({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="quiet" role="alert" colour={colours.error}>
          {error}
        </Text>
      ) : (
        hint && <Text variant="quiet">{hint}</Text>
      )}
    </View>
  );
}
