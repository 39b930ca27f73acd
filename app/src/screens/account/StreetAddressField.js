import { TextField } from '../../components/forms/TextField';

export const StreetAddressField = ({ form }) => (
  <TextField
    form={form}
    name="address"
    label="Street address"
    autoComplete="street-address"
    autoCapitalize="words"
  />
);
