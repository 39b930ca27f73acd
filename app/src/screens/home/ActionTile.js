import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export const ActionTile = ({ icon, tone, title, detail, onPress }) => (
  <Card onPress={onPress} style={layout.fill}>
    <IconBadge square icon={icon} tone={tone} size={48} />
    <View>
      <Text variant="strong">{title}</Text>
      <Text variant="quiet">{detail}</Text>
    </View>
  </Card>
);
