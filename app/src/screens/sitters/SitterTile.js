import { LARGE_DOG_KG } from '@maplehound/rules/schemas/search';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, radii, space, tones } from '../../styles/theme';
import { SitterSummary } from './SitterSummary';

const getTags = ({ homeType, hasYard, otherPets, maxDogWeightKg }) =>
  [
    homeType === 'apartment' && 'Apartment',
    hasYard && 'Yard',
    maxDogWeightKg >= LARGE_DOG_KG ? 'Large dogs' : `Up to ${maxDogWeightKg} kg`,
    !otherPets && 'No other pets',
  ].filter(Boolean);

export const SitterTile = ({ sitter, serviceType, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <Photo photo={sitter.cover} style={styles.cover} />
    <View style={styles.body}>
      <SitterSummary sitter={sitter} serviceType={serviceType} rateCents={sitter.rateCents} />
      <View style={[layout.wrap, styles.tags]}>
        {getTags(sitter).map((tag) => (
          <View key={tag} style={styles.tag}>
            <Text variant="caption" colour={colours.text}>
              {tag}
            </Text>
          </View>
        ))}
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2.4 },
  body: { gap: space.s, padding: space.m },
  tags: { gap: 6 },
  tag: {
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radii.control,
    backgroundColor: tones.over.background,
  },
});
