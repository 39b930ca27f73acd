import * as yup from 'yup';
import { MAX_BATCH_ITEMS } from '../limits.js';
import { calendarDate, choice, clockTime, id, instant, latitude, longitude, typedString } from './fields.js';

export const walkPointsSchema = yup.object({
  bookingId: id().required(),
  points: yup
    .array(
      yup
        .object({
          at: instant().required(),
          lat: latitude().required(),
          lng: longitude().required(),
          afterGap: yup.boolean(),
        })
        .required(),
    )
    .required()
    .min(1)
    .max(MAX_BATCH_ITEMS, `A batch can hold up to ${MAX_BATCH_ITEMS} points.`),
});

const idOnlyFor = (kind) =>
  id().when('kind', { is: kind, then: (field) => field.required(), otherwise: (field) => field.strip() });

export const walkEventSchema = yup.object({
  id: id().required(),
  bookingId: id().required(),
  kind: choice(['start', 'pee', 'poo', 'photo', 'undo', 'end'], 'That is not a kind of walk event.'),
  at: instant().required(),
  lat: latitude().nullable().default(null),
  lng: longitude()
    .nullable()
    .default(null)
    .test(
      'paired',
      'Send both coordinates or neither.',
      (lng, { parent }) => (lng === null) === (parent.lat === null),
    ),
  dogId: id().nullable().default(null),
  photoId: idOnlyFor('photo'),
  targetId: idOnlyFor('undo'),
});

export const walkSlotSchema = yup.object({
  weekday: yup.number().integer().min(0).max(6).required(),
  startTime: clockTime().required('Choose a start time.'),
  endTime: typedString()
    .required('Choose an end time.')
    .matches(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Choose a time of day.')
    .test(
      'order',
      'The end must be after the start.',
      (endTime, { parent }) => !(endTime <= parent.startTime),
    ),
});

export const walkHoursSchema = yup.object({
  slots: yup.array(walkSlotSchema.required()).required().max(84, 'A week can have up to 84 time slots.'),
  datesOff: yup.array(calendarDate().required()).required().max(400, 'You can mark up to 400 dates off.'),
});
