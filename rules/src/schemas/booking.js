import * as yup from 'yup';
import { STAY_SERVICES } from '../bookingStates.js';
import { MAX_DOGS_PER_BOOKING } from '../limits.js';
import { calendarDate, choice, clockTime, id, line, text, typedString } from './fields.js';

const wholeCents = () => yup.number().integer().min(0).max(2_000_000_000);

const dogIds = () =>
  yup
    .array(id().required())
    .required('Choose at least one dog.')
    .min(1, 'Choose at least one dog.')
    .max(MAX_DOGS_PER_BOOKING, `A booking can have up to ${MAX_DOGS_PER_BOOKING} dogs.`)
    .test('distinct', 'Choose each dog once.', (ids) => !ids || new Set(ids).size === ids.length);

/** What turns a quote into a request. The form makes the id, so that sending it twice books once. */
const purchase = {
  id: id().required(),
  notes: text('Notes', 1000).default(''),
  cardId: line('The card', 200).required('Add a card to continue.'),
  expectedTotalCents: wholeCents().required(),
};

export const stayQuoteSchema = yup.object({
  providerId: id().required(),
  serviceType: choice(STAY_SERVICES, 'Choose boarding or daycare.'),
  dogIds: dogIds(),
  startDate: calendarDate().required('Choose the drop-off day.'),
  endDate: calendarDate()
    .required('Choose the pick-up day.')
    .test('order', 'Pick-up must be after drop-off.', (endDate, { parent }) => !(endDate < parent.startDate))
    .test(
      'overnight',
      'Boarding is for one night or more. For a single day, book daycare.',
      (endDate, { parent }) => !endDate || parent.serviceType !== 'boarding' || endDate !== parent.startDate,
    ),
  startTime: clockTime().required('Choose a drop-off time.'),
  endTime: clockTime()
    .required('Choose a pick-up time.')
    .test(
      'order',
      'Pick-up must be after drop-off.',
      (endTime, { parent }) => parent.serviceType !== 'daycare' || !(endTime <= parent.startTime),
    ),
});

export const stayRequestSchema = stayQuoteSchema.shape(purchase);

export const WALK_DURATIONS = [30, 60];
export const WINDOW_HOURS = [1, 2, 3, 4];

export const walkQuoteSchema = yup.object({
  dogIds: dogIds(),
  startDate: calendarDate().required('Choose a day.'),
  startTime: clockTime().required('Choose the earliest start.'),
  windowHours: yup.number().required().oneOf(WINDOW_HOURS, 'The window can be 1 to 4 hours long.'),
  durationMinutes: yup.number().required().oneOf(WALK_DURATIONS, 'A walk lasts 30 or 60 minutes.'),
});

export const accessSchema = yup.object({
  address: line('The address', 200).required('Enter the street address where the walk starts.'),
  accessInstructions: text('Access instructions', 500).required(
    'Tell the walker how to get in, even if it is “I’ll be home”.',
  ),
});

export const walkRequestSchema = walkQuoteSchema.concat(accessSchema).shape(purchase);

export const cancelSchema = yup.object({ expectedRefundCents: wholeCents() });

export const bookingListSchema = yup.object({
  role: typedString().oneOf(['owner', 'provider']).default('owner'),
  view: typedString().oneOf(['upcoming', 'requests', 'confirmed', 'past']).default('upcoming'),
  cursor: typedString(),
});
