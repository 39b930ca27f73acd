import { MAX_BIO_LENGTH, MAX_DRAFT_TEXT_LENGTH, MIN_BIO_LENGTH } from '@maplehound/rules/schemas/application';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { SectionHeading } from './SectionHeading';

export function AboutFields({ form }) {
  const bioLength = [...useWatch({ control: form.control, name: 'bio' }).trim()].length;
  const bioLimit = bioLength < MIN_BIO_LENGTH ? `at least ${MIN_BIO_LENGTH}` : `up to ${MAX_BIO_LENGTH}`;
  const textProps = { form, multiline: true, maxLength: MAX_DRAFT_TEXT_LENGTH, style: styles.textBox };
  return (
    <>
      <SectionHeading title="Introduce yourself">
        Owners read this before they message or book you.
      </SectionHeading>
      <Card>
        <TextField
          {...textProps}
          name="bio"
          label="About you"
          placeholder="Your experience with dogs, your days, and who lives with you"
          hint={`${bioLength} of ${bioLimit} characters`}
        />
        <TextField
          {...textProps}
          name="careDescription"
          label="The care you give"
          placeholder="Walks, meals, playtime, and where a guest sleeps"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ textBox: { minHeight: 150 } });
