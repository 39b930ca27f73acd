import { formatRate } from '@maplehound/rules/format';
import { SERVICES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Rating } from '../../components/Rating';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useSitter } from '../../hooks/sitters';
import { layout } from '../../styles/layout';

export function SitterProfileScreen({ navigation, route }) {
  const sitterQuery = useSitter(route.params.id);
  const footer = sitterQuery.data && (
    <Button label="Request booking" onPress={() => navigation.navigate('StayRequest', route.params)} />
  );
  return (
    <Screen title="Sitter" query={sitterQuery} footer={footer}>
      {(sitter) => (
        <>
          <View style={[layout.centre, layout.tightStack]}>
            <Avatar photo={sitter.photo} name={sitter.name} size={96} />
            <Text variant="display">{sitter.name}</Text>
            <Rating rating={sitter.rating} reviewCount={sitter.reviewCount} />
          </View>
          <Card>
            <Text>{sitter.bio}</Text>
            <Text>{sitter.careDescription}</Text>
          </Card>
          <Card>
            {sitter.offers.map((offer) => (
              <ValueRow
                key={offer.type}
                isTotal
                label={SERVICES[offer.type].label}
                detail={`${formatRate(offer.extraDogRateCents)} each extra dog`}
                value={formatRate(offer.rateCents)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
