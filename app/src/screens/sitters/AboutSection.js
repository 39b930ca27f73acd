import { formatRate } from '@maplehound/rules/format';
import { SERVICES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { RateFigure } from './RateFigure';

const HOME_TYPE_DETAILS = {
  house: { icon: 'home-outline', label: 'Lives in a house' },
  apartment: { icon: 'office-building-outline', label: 'Lives in an apartment' },
  other: { icon: 'home-variant-outline', label: 'Lives in another kind of home' },
};

const getHomeDetails = ({ homeType, hasYard, otherPets, maxDogWeightKg }) => [
  HOME_TYPE_DETAILS[homeType],
  { icon: 'fence', label: hasYard ? 'Has a yard' : 'No yard' },
  { icon: 'paw', label: otherPets ? 'Has other pets' : 'No other pets' },
  { icon: 'weight-kilogram', label: `Takes dogs up to ${maxDogWeightKg} kg` },
];

export const AboutSection = ({ sitter }) => (
  <>
    <Card>
      <Text>{sitter.bio}</Text>
    </Card>
    <RowGroup>
      {sitter.offers.map(({ type, rateCents, extraDogRateCents }) => (
        <View key={type} style={[layout.row, styles.offer]}>
          <View style={layout.fill}>
            <Text variant="strong">{SERVICES[type].label}</Text>
            <Text variant="quiet">
              {extraDogRateCents > 0
                ? `${formatRate(extraDogRateCents)} each extra dog`
                : 'Extra dogs stay free'}
            </Text>
          </View>
          <RateFigure serviceType={type} rateCents={rateCents} />
        </View>
      ))}
    </RowGroup>
    {sitter.careDescription !== '' && (
      <Card title="The care your dog gets">
        <Text>{sitter.careDescription}</Text>
      </Card>
    )}
    <Card title="The home">
      {getHomeDetails(sitter).map(({ icon, label }) => (
        <View key={label} style={layout.row}>
          <IconBadge icon={icon} size={36} />
          <Text>{label}</Text>
        </View>
      ))}
    </Card>
  </>
);

const styles = StyleSheet.create({ offer: { paddingVertical: space.m } });
