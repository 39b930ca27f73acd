import { TextField } from '../../components/forms/TextField';

export const PostalCodeField = ({ form }) => (
  <TextField
    form={form}
    name="postalCode"
    label="Postal code"
    autoComplete="postal-code"
    autoCapitalize="characters"
    autoCorrect={false}
  />
);
