import { formatMonth } from '@maplehound/rules/format';
import { DELETED_USER } from '@maplehound/rules/names';
import { SERVICES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

const STAR_VALUES = [1, 2, 3, 4, 5];

export const ReviewTile = ({ review: { author, rating, text, serviceType, createdAt } }) => (
  <Card role="article">
    <View style={layout.row}>
      <Avatar photo={author.photo} name={author.name === DELETED_USER ? null : author.name} size={40} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="strong" numberOfLines={1} style={layout.fill}>
            {author.name}
          </Text>
          <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
            {STAR_VALUES.map((value) => (
              <Icon
                key={value}
                name={value <= rating ? 'star' : 'star-outline'}
                size={16}
                colour={colours.star}
              />
            ))}
          </View>
        </View>
        <Text variant="quiet">
          {SERVICES[serviceType].label} · {formatMonth(createdAt)}
        </Text>
      </View>
    </View>
    {text !== '' && <Text>{text}</Text>}
  </Card>
);

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
