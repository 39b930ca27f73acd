import { codeRequestSchema } from '@maplehound/rules/schemas/account';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useConfig, useRequestSignInCode } from '../../hooks/account';
import { createSubmitHandler, useSchemaForm } from '../../hooks/forms';
import { colours } from '../../styles/theme';
import { SocialSignInButton } from './SocialSignInButton';

export function EmailForm({ initialEmail, onCodeSent }) {
  const form = useSchemaForm(codeRequestSchema, { email: initialEmail });
  const socialIssuers = useConfig()?.socialIssuers ?? [];
  const requestCode = useRequestSignInCode();
  const handleSubmit = createSubmitHandler(form, async ({ email }) => {
    await requestCode.mutateAsync({ email });
    onCodeSent(email);
  });

  return (
    <>
      <Text variant="display" style={styles.headline}>
        Good care for your dog, close to home
      </Text>
      <Text colour={colours.quiet}>Boarding, daycare and walks with vetted people in your city.</Text>
      <TextField
        form={form}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <FormError form={form} />
      <Button label="Email me a code" busy={form.formState.isSubmitting} onPress={handleSubmit} />
      {socialIssuers.map((issuerConfig) => (
        <SocialSignInButton key={issuerConfig.issuer} issuerConfig={issuerConfig} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ headline: { fontSize: 30, lineHeight: 37 } });
