import * as yup from 'yup';
import { STAY_SERVICES } from '../bookingStates.js';
import { calendarDate, choice } from './fields.js';

export const calendarQuerySchema = yup.object({
  serviceType: choice(STAY_SERVICES, 'Choose boarding or daycare.'),
});

/** Sets every date from `from` to `to`, inclusive, to `available`. */
export const calendarUpdateSchema = calendarQuerySchema.shape({
  from: calendarDate().required('Choose the first day.'),
  to: calendarDate()
    .required('Choose the last day.')
    .test('order', 'The last day can’t be before the first.', (to, { parent }) => !(to < parent.from)),
  available: yup.boolean().required(),
});
