import { formatDistance, formatRate } from '@maplehound/rules/format';
import { withFee } from '@maplehound/rules/prices';
import { SERVICES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

export const SitterTile = ({ sitter, serviceType, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <Photo photo={sitter.cover} style={styles.cover} />
    <View style={[layout.row, layout.padded]}>
      <Avatar photo={sitter.photo} name={sitter.name} />
      <View style={layout.fill}>
        <Text variant="strong">{sitter.name}</Text>
        <Rating
          rating={sitter.rating}
          reviewCount={sitter.reviewCount}
          suffix={formatDistance(sitter.distanceM)}
        />
      </View>
      <View style={styles.rate}>
        <Text variant="figure" colour={colours.primary}>
          {formatRate(sitter.rateCents)}
        </Text>
        <Text variant="caption">
          a {SERVICES[serviceType].unit} · {formatRate(withFee(sitter.rateCents))} with fee
        </Text>
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2.6 },
  rate: { alignItems: 'flex-end' },
});
