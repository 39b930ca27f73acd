import { codeEntrySchema } from '@maplehound/rules/schemas/account';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useShowToast } from '../../context/ToastHost';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/account';
import { createSubmitHandler, useSchemaForm } from '../../hooks/forms';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

export function CodeForm({ email, onChangeEmail }) {
  const form = useSchemaForm(codeEntrySchema, { email, code: '' });
  const requestCode = useRequestSignInCode();
  const verifyCode = useVerifySignInCode();
  const showToast = useShowToast();
  const handleSubmit = createSubmitHandler(form, verifyCode.mutateAsync);

  function resendCode() {
    form.reset();
    requestCode.mutate(
      { email },
      {
        onSuccess: () => showToast('We sent a new code.'),
        onError: ({ message }) => form.setError('root', { message }),
      },
    );
  }

  return (
    <>
      <Text variant="display">Check your email</Text>
      <Text colour={colours.quiet}>We sent a 6-digit code to {email}. It works for 10 minutes.</Text>
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={handleSubmit}
      />
      <FormError form={form} />
      <Button label="Sign in" busy={form.formState.isSubmitting} onPress={handleSubmit} />
      <View style={layout.spread}>
        <Button kind="plain" label="Change email" onPress={onChangeEmail} />
        <Button kind="plain" label="Send a new code" busy={requestCode.isPending} onPress={resendCode} />
      </View>
    </>
  );
}
