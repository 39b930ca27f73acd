import { useEffect, useState } from 'react';
import { setFormErrors } from '../../hooks/forms';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSystemBack } from '../../hooks/useSystemBack';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { FormError } from './FormError';
import { StepCircles } from './StepCircles';

/**
 * Splits `form` into `steps`, each `{ label, fields, content, buttonLabel?, onNext? }`. The button validates the
 * step's `fields`, then awaits `onNext(values)`. If that rejects, the wizard opens the step with the failing field.
 */
export function Wizard({ title, form, steps, actions }) {
  const [stepIndex, setStepIndex] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const step = steps[stepIndex];
  useSystemBack(stepIndex > 0, showPreviousStep);
  useAnnouncement(step.label);

  // react-hook-form revalidates on change only after handleSubmit, which a wizard does not use.
  const { watch, clearErrors } = form;
  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      if (name) clearErrors(name);
    });
    return subscription.unsubscribe;
  }, [watch, clearErrors]);

  function showPreviousStep() {
    if (isSubmitting) return;
    clearErrors('root');
    setStepIndex(stepIndex - 1);
  }

  function showError(error) {
    const failedFields = Object.keys(error.fields ?? {}).map((path) => path.split('.')[0]);
    const failedStepIndex = steps.findIndex(({ fields }) =>
      fields.some((field) => failedFields.includes(field)),
    );
    if (failedStepIndex === -1) return form.setError('root', { message: error.message });
    setFormErrors(form, error);
    setStepIndex(failedStepIndex);
  }

  async function submitStep() {
    setIsSubmitting(true);
    clearErrors();
    try {
      if (!(await form.trigger(step.fields, { shouldFocus: true }))) return;
      await step.onNext?.(form.getValues());
      if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
    } catch (error) {
      showError(error);
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Screen
      key={stepIndex}
      title={title}
      actions={actions}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      header={<StepCircles labels={steps.map(({ label }) => label)} currentIndex={stepIndex} />}
      footer={
        <>
          <FormError form={form} includeFieldErrors />
          <Button
            label={step.buttonLabel ?? 'Continue'}
            busy={isSubmitting}
            disabled={step.isDisabled}
            onPress={submitStep}
          />
        </>
      }
    >
      {step.content}
    </Screen>
  );
}
