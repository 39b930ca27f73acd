import * as yup from 'yup';
import { choice, id, text } from './fields.js';

export const ticketSchema = yup.object({
  priority: choice(['emergency'], 'Choose a priority.'),
  bookingId: id().required('Choose the booking.'),
  body: text('Your message', 2000).default(''),
});
