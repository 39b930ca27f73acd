import { HOME_TYPE_LABELS } from '@maplehound/rules/schemas/application';
import { Card } from '../../components/Card';
import { ChipsField } from '../../components/forms/ChipsField';
import { TextField } from '../../components/forms/TextField';
import { SectionHeading } from './SectionHeading';

const HOME_TYPE_OPTIONS = Object.entries(HOME_TYPE_LABELS).map(([value, label]) => ({ value, label }));
const YARD_OPTIONS = [
  { value: true, label: 'I have a yard' },
  { value: false, label: 'No yard' },
];
const PET_OPTIONS = [
  { value: true, label: 'I have pets' },
  { value: false, label: 'No pets' },
];

export const HomeFields = ({ form }) => (
  <>
    <SectionHeading title="Describe your home">Owners filter their search by these.</SectionHeading>
    <Card>
      <ChipsField form={form} name="homeType" label="Type of home" options={HOME_TYPE_OPTIONS} />
      <ChipsField form={form} name="hasYard" label="Outdoor space" options={YARD_OPTIONS} />
      <ChipsField form={form} name="otherPets" label="Other pets" options={PET_OPTIONS} />
      <TextField
        form={form}
        name="maxDogWeightKg"
        label="Heaviest dog you’ll take (kg)"
        hint="A beagle is about 12 kg, and a Labrador about 32 kg."
        inputMode="decimal"
      />
    </Card>
  </>
);
