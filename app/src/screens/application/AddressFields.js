import { Card } from '../../components/Card';
import { CityField } from '../account/CityField';
import { PostalCodeField } from '../account/PostalCodeField';
import { StreetAddressField } from '../account/StreetAddressField';
import { PositionField } from './PositionField';
import { SectionHeading } from './SectionHeading';

export const AddressFields = ({ form, city }) => (
  <>
    <SectionHeading title="Where do you live?">
      An owner sees your address only once you accept their booking.
    </SectionHeading>
    <Card>
      <StreetAddressField form={form} />
      <CityField form={form} />
      <PostalCodeField form={form} />
    </Card>
    <PositionField key={city.city} form={form} city={city} />
  </>
);
