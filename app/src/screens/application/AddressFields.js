import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { CityField } from '../account/CityField';
import { PositionField } from './PositionField';
import { SectionHeading } from './SectionHeading';

export const AddressFields = ({ form, city }) => (
  <>
    <SectionHeading title="Where do you live?">
      An owner sees your address only once you accept their booking.
    </SectionHeading>
    <Card>
      <TextField
        form={form}
        name="address"
        label="Street address"
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <CityField form={form} />
      <TextField
        form={form}
        name="postalCode"
        label="Postal code"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
    <PositionField key={city.city} form={form} city={city} />
  </>
);
