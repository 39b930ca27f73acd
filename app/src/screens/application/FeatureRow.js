import { View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export const FeatureRow = ({ icon, tone, title, children }) => (
  <View style={layout.row}>
    <IconBadge square icon={icon} tone={tone} size={48} />
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      <Text variant="quiet">{children}</Text>
    </View>
  </View>
);
