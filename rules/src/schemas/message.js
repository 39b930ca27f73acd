import * as yup from 'yup';
import { id, text } from './fields.js';

export const MAX_MESSAGE_LENGTH = 2000;
/** The maximum of a PostgreSQL integer. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

const participantFields = { ownerId: id().required(), providerId: id().required() };
const sequenceField = yup.number().integer().min(1).max(MAX_SEQUENCE);

export const messageBodySchema = text('A message', MAX_MESSAGE_LENGTH).default('');

export const messageSendSchema = yup.object({
  ...participantFields,
  id: id().required(),
  photoId: id().nullable().default(null),
  body: messageBodySchema.test('content', 'Write a message or add a photo.', (body, { parent }) =>
    Boolean(body || parent.photoId),
  ),
});

/** Marks the received messages up to and including `sequence` as read. */
export const messageReadSchema = yup.object({ ...participantFields, sequence: sequenceField.required() });

export const messageListSchema = yup.object({ cursor: sequenceField });
