import { View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export const SupportIntro = ({ icon, tone, title, text }) => (
  <View style={layout.row}>
    <IconBadge icon={icon} tone={tone} />
    <View style={layout.fill}>
      <Text variant="heading">{title}</Text>
      <Text variant="quiet">{text}</Text>
    </View>
  </View>
);
