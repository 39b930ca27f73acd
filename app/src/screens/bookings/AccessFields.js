import { TextField } from '../../components/forms/TextField';
import { Strip } from '../../components/Strip';
import { StreetAddressField } from '../account/StreetAddressField';

export const AccessFields = ({ form }) => (
  <>
    <StreetAddressField form={form} />
    <TextField
      form={form}
      name="accessInstructions"
      label="Access instructions"
      hint="A lockbox code, or where to find the key."
      autoComplete="off"
      autoCorrect={false}
      multiline
    />
    <Strip icon="lock-outline">
      These are encrypted. Only your walker sees them, from the match until 2 hours after the walk.
    </Strip>
  </>
);
