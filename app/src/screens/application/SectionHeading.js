import { View } from 'react-native';
import { Text } from '../../components/Text';

export const SectionHeading = ({ title, children }) => (
  <View>
    <Text variant="heading">{title}</Text>
    <Text variant="quiet">{children}</Text>
  </View>
);
