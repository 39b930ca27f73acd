import { reviewSchema } from '@maplehound/rules/schemas/review';
import { showBooking } from '../bookings/views.js';
import { createReview } from './createReview.js';

export const reviewRoutes = {
  'POST /reviews': {
    access: 'owner',
    input: reviewSchema,
    status: 201,
    async run(ctx, { user, input }) {
      await createReview(ctx, user.id, input);
      return showBooking(ctx, user.id, input.bookingId);
    },
  },
};
