import { EVENTS } from '@maplehound/rules/events';
import { MINUTE, later } from '@maplehound/rules/time';
import { prepared } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { LIVE_CHANNEL, liveMessage } from '../core/live.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { HAS_ACCESS_SQL, requireOtherId } from './participants.js';
import { findMessage, presentMessage, showConversation } from './views.js';

const REMINDER_DELAY_MS = 10 * MINUTE;

// The upsert locks the conversation until commit, so `sequence` order is also commit and delivery order.
// The share lock on the sender waits for an account deletion in progress, which would miss this message.
const insertMessage = prepared(`
  with sender as (select from users where id = :userId and deleted_at is null for share),
  conversation as (
    insert into conversations as c (owner_id, provider_id, last_sequence, last_message_at)
    select :ownerId, :providerId, 1, :now from sender
    where ${HAS_ACCESS_SQL}
      and exists (select from users where id = :recipientId and deleted_at is null)
      and not exists (select from messages where id = :id)
    on conflict (owner_id, provider_id) do update
      set last_sequence = c.last_sequence + 1,
        last_message_at = greatest(c.last_message_at, excluded.last_message_at)
    returning *),
  message as (
    insert into messages
      (id, conversation_id, sequence, sender_id, recipient_id, body, photo_id, sent_at, reminder_due_at)
    select :id, id, last_sequence, :userId, :recipientId, :body, :photoId, last_message_at, :reminderDueAt
    from conversation
    on conflict (id) do nothing
    returning sequence, sender_id, sent_at, read_at)
  select *, pg_notify('${LIVE_CHANNEL}', :notification) from message`);

/** Called when nothing was inserted. Resolves to the stored message if `input` is a retry, or else throws. */
async function requireStoredMessage(ctx, userId, input) {
  const stored = await findMessage(ctx, input);
  if (
    stored?.senderId === userId &&
    stored.ownerId === input.ownerId &&
    stored.providerId === input.providerId
  )
    return stored;
  const { canSend } = await showConversation(ctx, userId, input);
  throw canSend
    ? conflict('message_id_taken', 'We couldn’t save that message. Write it again.')
    : conflict('recipient_deleted', 'This person has deleted their account.');
}

/** Stores and publishes a message from `userId`. It is idempotent by `input.id`. */
export async function sendMessage(ctx, userId, input) {
  const recipientId = requireOtherId(userId, input);
  await ctx.spend('messages', userId);
  await requireOwnPhotos(ctx, userId, { photoId: input.photoId });
  const now = ctx.clock.now();
  const [inserted] = await insertMessage(ctx, {
    ...input,
    userId,
    recipientId,
    now,
    reminderDueAt: later(now, REMINDER_DELAY_MS),
    notification: liveMessage(EVENTS.messageNew, [userId, recipientId], { id: input.id }),
  });
  return inserted ? presentMessage(ctx, { ...input, ...inserted }) : requireStoredMessage(ctx, userId, input);
}
