import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import { formatRate } from '@maplehound/rules/format';
import { publicName } from '@maplehound/rules/names';
import { withFee } from '@maplehound/rules/prices';
import { HOME_TYPE_LABELS, listingSchema } from '@maplehound/rules/schemas/application';
import { SERVICES } from '@maplehound/rules/words';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceTile } from '../../components/ChoiceTile';
import { FormField } from '../../components/forms/FormField';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useMe } from '../../hooks/account';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/theme';
import { SectionHeading } from './SectionHeading';

function ConsentField({ form, name, title, detail }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FormField error={fieldState.error?.message}>
      <ChoiceTile
        role="checkbox"
        title={title}
        detail={detail}
        selected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </FormField>
  );
}

function ListingSummary({ listing: { photos, homeType, maxDogWeightKg, offers }, city }) {
  return (
    <Card>
      <View style={layout.row}>
        <Photo photo={photos[0]} label="Your cover photo" style={styles.cover} />
        <View style={layout.fill}>
          <Text variant="strong">{publicName(useMe().displayName)}</Text>
          <Text variant="quiet">
            {city.city} · {HOME_TYPE_LABELS[homeType]}
          </Text>
          <Text variant="quiet">Dogs up to {maxDogWeightKg} kg</Text>
        </View>
      </View>
      <View style={layout.divider} />
      {STAY_SERVICES.filter((type) => offers[type].active).map((type) => (
        <ValueRow
          key={type}
          label={SERVICES[type].label}
          detail={`${formatRate(withFee(offers[type].rateCents))} with fee`}
          value={`${formatRate(offers[type].rateCents)} a ${SERVICES[type].unit}`}
        />
      ))}
      {offers.walk.active && city.walksEnabled && (
        <ValueRow label="Walks" value={`From ${formatRate(city.shortWalkCents)}`} />
      )}
    </Card>
  );
}

/** The last step. The earlier steps have already validated the listing's fields. */
export const ConsentStep = ({ form, city }) => (
  <>
    <ListingSummary listing={listingSchema.cast(form.getValues())} city={city} />
    <SectionHeading title="Your consent">
      Every sitter and walker is vetted, verified and bonded. Our care team will contact you to do these
      checks.
    </SectionHeading>
    <ConsentField
      form={form}
      name="idConsent"
      title="ID check"
      detail="I agree that Maplehound may verify my government-issued ID."
    />
    <ConsentField
      form={form}
      name="backgroundConsent"
      title="Background check"
      detail="I agree that Maplehound may run a background check on me."
    />
  </>
);

const styles = StyleSheet.create({ cover: { width: 96, height: 72, borderRadius: radii.control } });
