import { firstName } from '@maplehound/rules/names';
import { reviewSchema } from '@maplehound/rules/schemas/review';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { useShowToast } from '../../context/ToastHost';
import { createSubmitHandler, useSchemaForm, useUnsavedChangesGuard } from '../../hooks/forms';
import { useCreateReview } from '../../hooks/reviews';
import { StarRatingField } from './StarRatingField';

export function ReviewForm({ booking }) {
  const form = useSchemaForm(reviewSchema, { bookingId: booking.id, rating: null, text: '' });
  const { dirtyFields, isSubmitting } = form.formState;
  const createReview = useCreateReview();
  const showToast = useShowToast();
  useUnsavedChangesGuard(Boolean(dirtyFields.text));

  const submitReview = createSubmitHandler(form, async (review) => {
    await createReview.mutateAsync(review);
    showToast('Thank you. Your review is posted.');
  });

  return (
    <Card title={`How did ${firstName(booking.other.name)} do?`}>
      <StarRatingField form={form} name="rating" />
      <TextField
        form={form}
        name="text"
        label="Your review (optional)"
        hint="It shows your first name and initial, and can’t be changed later."
        placeholder="What should other owners know?"
        multiline
      />
      <FormError form={form} />
      <Button label="Post review" busy={isSubmitting} onPress={submitReview} />
    </Card>
  );
}
