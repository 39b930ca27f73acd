import * as yup from 'yup';
import { choice, id, text } from './fields.js';

const MAX_MESSAGE_LENGTH = 2000;

/** An emergency requires `bookingId`. A normal ticket requires `body`. */
export const ticketSchema = yup.object({
  priority: choice(['normal', 'emergency'], 'Choose a priority.').default('normal'),
  bookingId: id()
    .nullable()
    .when('priority', { is: 'emergency', then: (schema) => schema.required('Choose the booking.') }),
  body: text('Your message', MAX_MESSAGE_LENGTH)
    .default('')
    .when('priority', {
      is: 'normal',
      then: (schema) => schema.required('Tell us what you need help with.'),
    }),
});

export const ticketBookingsSchema = yup.object({ bookingId: id() });

export const ticketAnswerSchema = yup.object({
  answer: text('The answer', MAX_MESSAGE_LENGTH).required('Write an answer.'),
});
