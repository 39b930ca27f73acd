import { formatMonth } from '@maplehound/rules/format';
import { DELETED_USER } from '@maplehound/rules/names';
import { SERVICES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { StarRow } from '../../components/StarRow';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export const ReviewTile = ({ review: { author, rating, text, serviceType, createdAt } }) => (
  <Card role="article">
    <View style={layout.row}>
      <Avatar photo={author.photo} name={author.name === DELETED_USER ? null : author.name} size={40} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="strong" numberOfLines={1} style={layout.fill}>
            {author.name}
          </Text>
          <StarRow rating={rating} size={16} />
        </View>
        <Text variant="quiet">
          {SERVICES[serviceType].label} · {formatMonth(createdAt)}
        </Text>
      </View>
    </View>
    {text !== '' && <Text>{text}</Text>}
  </Card>
);
