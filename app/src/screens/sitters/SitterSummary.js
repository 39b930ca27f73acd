import { formatDistance } from '@maplehound/rules/format';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { RateFigure } from './RateFigure';

/** The portrait, name, rating and rate of `sitter`, a search result or a profile. */
export const SitterSummary = ({ sitter, serviceType, rateCents }) => (
  <View style={[layout.row, styles.summary]}>
    <Avatar photo={sitter.photo} name={sitter.name} />
    <View style={layout.fill}>
      <Text variant="strong" numberOfLines={1}>
        {sitter.name}
      </Text>
      <Rating
        rating={sitter.rating}
        reviewCount={sitter.reviewCount}
        suffix={sitter.distanceM !== undefined && formatDistance(sitter.distanceM)}
      />
    </View>
    <RateFigure serviceType={serviceType} rateCents={rateCents} />
  </View>
);

const styles = StyleSheet.create({ summary: { gap: space.s + 2 } });
