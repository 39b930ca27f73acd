// A conversation is addressed by its participants, `{ ownerId, providerId }`, so that a client can queue the
// first message before the row exists. The SQL fragments here bind :ownerId, :providerId and :userId.
import { forbidden, notFound } from '../core/errors.js';

const PARTICIPANTS_MATCH_SQL = 'owner_id = :ownerId and provider_id = :providerId';

export const CONVERSATION_ID_SQL = `(select id from conversations where ${PARTICIPANTS_MATCH_SQL})`;

export const IS_PROVIDER_APPROVED_SQL = `exists (
  select from provider_profiles where user_id = :providerId and approval_status = 'approved')`;

export const HAS_CONFIRMED_BOOKING_SQL = `exists (
  select from bookings where ${PARTICIPANTS_MATCH_SQL} and confirmed_at is not null)`;

/** An owner can reach any approved provider. Anyone else needs a conversation, or a booking that both can see. */
export const HAS_ACCESS_SQL = `(
  exists ${CONVERSATION_ID_SQL}
  or (${IS_PROVIDER_APPROVED_SQL}
    and exists (select from users where id = :userId and id = :ownerId and 'owner' = any(roles)))
  or exists (
    select from bookings where ${PARTICIPANTS_MATCH_SQL}
      and case service_type when 'walk' then confirmed_at else requested_at end is not null))`;

/** Returns the id of the participant other than `userId`. Throws unless `userId` is exactly one of the two. */
export function requireOtherId(userId, { ownerId, providerId }) {
  if (userId !== ownerId && userId !== providerId) throw notFound('conversation');
  if (ownerId === providerId) throw forbidden('You can’t message yourself.');
  return userId === ownerId ? providerId : ownerId;
}
