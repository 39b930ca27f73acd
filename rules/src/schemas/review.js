import * as yup from 'yup';
import { id, text } from './fields.js';

export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 1000;

const RATING_MESSAGE = 'Choose 1 to 5 stars.';

export const reviewSchema = yup.object({
  bookingId: id().required(),
  rating: yup.number().typeError(RATING_MESSAGE).required(RATING_MESSAGE).oneOf(RATINGS, RATING_MESSAGE),
  text: text('Your review', MAX_REVIEW_LENGTH).default(''),
});
