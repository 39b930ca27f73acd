import { MIN_LISTING_PHOTOS } from '@maplehound/rules/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/account';
import { colours } from '../../styles/theme';
import { FeatureRow } from './FeatureRow';

export function OnboardingIntro({ hasDraft }) {
  const navigation = useNavigation();
  const { city } = useMe();
  const footer = (
    <Button
      label={hasDraft ? 'Continue your application' : 'Start your application'}
      onPress={() => navigation.navigate('ApplicationWizard')}
    />
  );
  return (
    <Screen title="Become a provider" footer={footer}>
      <Banner>
        <Text variant="figure" colour={colours.onDark}>
          Earn by caring for dogs
        </Text>
        <Text colour={colours.onDark}>You choose your services and your days.</Text>
      </Banner>
      <Card title="What you get">
        <FeatureRow icon="shield-check-outline" tone="info" title="Free insurance">
          Every booking is covered, at no cost to you.
        </FeatureRow>
        <FeatureRow icon="check-decagram-outline" tone="good" title="Verification">
          Verified and bonded badges that owners trust.
        </FeatureRow>
        <FeatureRow icon="map-marker-radius-outline" tone="maple" title="Owners near you">
          We promote your listing to owners in {city}.
        </FeatureRow>
        <FeatureRow icon="headset" tone="olive" title="24/7 support">
          Our care team is there, day and night.
        </FeatureRow>
      </Card>
      <Strip>
        Have {MIN_LISTING_PHOTOS} photos of you and your home ready. We save your draft as you go.
      </Strip>
    </Screen>
  );
}
