import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useShowDialog } from '../context/DialogHost';

/** Sets each of `error.fields` on its form field. If none matches, sets the root error that FormError shows. */
export function setFormErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([path]) => path.split('.')[0] in form.getValues(),
  );
  for (const [path, message] of fieldErrors) form.setError(path, { message }, { shouldFocus: true });
  if (fieldErrors.length === 0) form.setError('root', { message: error.message });
}

export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schema), defaultValues });

/** Returns a press handler that validates `form`, calls `onSubmit(parsedValues)` and shows its error, if any. */
export const createSubmitHandler = (form, onSubmit) =>
  form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      setFormErrors(form, error);
    }
  });

/** Confirms before the screen closes while `hasUnsavedChanges`. Call the returned `disableGuard()` after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabled.current) leaveScreen();
    else
      showDialog({
        title: 'Leave without finishing?',
        body: 'What you entered here will be lost.',
        cancelLabel: 'Stay',
        confirmLabel: 'Leave',
        onConfirm: leaveScreen,
      });
  });

  return function disableGuard() {
    isDisabled.current = true;
  };
}
