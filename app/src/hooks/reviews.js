import { createReview } from '../api/reviews';
import { cacheBooking } from './bookings';
import { refetchQueries, useApiMutation } from './server';

export const useCreateReview = () =>
  useApiMutation('post your review', createReview, (queryClient, booking) => {
    cacheBooking(queryClient, booking);
    // Both show the provider's rating.
    refetchQueries(queryClient, ['sitters', booking.other.id]);
    refetchQueries(queryClient, ['search']);
  });
