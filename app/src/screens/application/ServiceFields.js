import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import { formatRate } from '@maplehound/rules/format';
import { SERVICES } from '@maplehound/rules/words';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceTile } from '../../components/ChoiceTile';
import { TextField } from '../../components/forms/TextField';
import { IconBadge } from '../../components/IconBadge';
import { Strip } from '../../components/Strip';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { SectionHeading } from './SectionHeading';

/** Toggles the offer `type`, and renders `children` while it is active. */
function OfferToggle({ form, type, title, detail, children }) {
  const { field } = useController({ control: form.control, name: `offers.${type}.active` });

  function toggleOffer() {
    form.clearErrors('offers');
    field.onChange(!field.value);
  }

  return (
    <View style={layout.tightStack}>
      <ChoiceTile
        role="checkbox"
        title={title}
        detail={detail}
        leading={<IconBadge square icon={SERVICES[type].icon} size={48} />}
        selected={field.value}
        onPress={toggleOffer}
      />
      {field.value && children}
    </View>
  );
}

const RateField = ({ form, type, name, label, placeholder }) => (
  <View style={layout.fill}>
    <TextField
      form={form}
      name={`offers.${type}.${name}`}
      label={label}
      aria-label={`${SERVICES[type].label}: ${label}`}
      placeholder={placeholder}
      inputMode="decimal"
    />
  </View>
);

export function ServiceFields({ form, city }) {
  const errorMessage = useFormState({ control: form.control }).errors.offers?.message;
  const isWalkActive = useWatch({ control: form.control, name: 'offers.walk.active' });
  return (
    <>
      <SectionHeading title="What will you offer?">
        You earn your full rate. Owners pay our fee on top.
      </SectionHeading>
      {errorMessage && <Strip tone="bad">{errorMessage}</Strip>}
      {STAY_SERVICES.map((type) => (
        <OfferToggle
          key={type}
          form={form}
          type={type}
          title={SERVICES[type].label}
          detail={SERVICES[type].blurb}
        >
          <Card style={styles.rates}>
            <RateField form={form} type={type} name="rateCents" label={`Per ${SERVICES[type].unit} ($)`} />
            <RateField
              form={form}
              type={type}
              name="extraDogRateCents"
              label="Extra dog ($)"
              placeholder="0"
            />
          </Card>
        </OfferToggle>
      ))}
      {(city.walksEnabled || isWalkActive) && (
        <OfferToggle
          form={form}
          type="walk"
          title="Walks"
          detail={`${city.city} rates: ${formatRate(city.shortWalkCents)} for 30 minutes, ${formatRate(city.longWalkCents)} for 60. We match you with walks.`}
        />
      )}
      {!city.walksEnabled && (
        <Strip icon={SERVICES.walk.icon}>Walks aren’t offered in {city.city} yet.</Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rates: { flexDirection: 'row', gap: space.m } });
