import { MAX_BODY_BYTES } from '@maplehound/rules/limits';

/** A refusal that the caller can act on. Its message is written for the person who will read it. */
export class Refusal extends Error {
  constructor(status, code, message, extra) {
    super(message);
    this.status = status;
    this.body = { code, message, ...extra };
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
/** Also the answer for what exists but is someone else's, so that ids cannot be probed. */
export const notFound = (thing) => new Refusal(404, 'not_found', `We can’t find that ${thing}.`);
export const conflict = (code, message, extra) => new Refusal(409, code, message, extra);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
/** `fields` maps each field's name to the message to show beside it. */
export const invalid = (fields) => new Refusal(422, 'invalid', Object.values(fields)[0], { fields });
export const unavailable = (code, message) => new Refusal(503, code, message);

export const createMissingPhotoError = (field) =>
  invalid({ [field]: 'We can’t find that photo. Add it again.' });
export const datesTaken = () => conflict('dates_taken', 'Those dates are already booked.');

// Connection, resource, shutdown, timeout and deadlock errors: worth another try.
const PASSING_CODE = /^(08|53|57|40|ECONN|EPIPE|ETIMEDOUT)/;
const PASSING_MESSAGE = /Connection terminated|not queryable|Timeout acquiring a connection|timeout expired/;

function translate(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large')
    return tooLarge(`A request can be up to ${MAX_BODY_BYTES / 1000} kB.`);
  if (error.status >= 400 && error.status < 500)
    return new Refusal(error.status, 'unreadable', 'We couldn’t read that request.');
  if (error.constraint === 'no_double_booking') return datesTaken();
  if (error.constraint?.endsWith('_photo_id_fkey')) return createMissingPhotoError('photoId');
  return null;
}

/** What to answer for any error. Those that are not the caller's doing are logged. */
export function toRefusal(ctx, error) {
  const refusal = translate(error);
  if (refusal) return refusal;
  ctx.log.error({ err: error }, 'A request failed');
  return PASSING_CODE.test(error.code) || PASSING_MESSAGE.test(error.message)
    ? unavailable('busy', 'Maplehound is busy. Try again in a moment.')
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}
