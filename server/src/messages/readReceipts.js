import { EVENTS } from '@maplehound/rules/events';
import { prepared } from '../core/database.js';
import { LIVE_CHANNEL, liveMessage } from '../core/live.js';
import { CONVERSATION_ID_SQL, requireOtherId } from './participants.js';

const updateReadAt = prepared(`
  with updated as (
    update messages set read_at = :readAt, reminder_due_at = null
    where recipient_id = :readerId and conversation_id = ${CONVERSATION_ID_SQL}
      and sequence <= :sequence and read_at is null
    returning 1),
  reminders as (
    update notices set read_at = :readAt, email_due_at = null
    where user_id = :readerId and read_at is null and kind = 'messagesUnread' and details = :participants
      and exists (select from updated))
  select pg_notify('${LIVE_CHANNEL}', :notification) where exists (select from updated)`);

/** Marks the messages that `readerId` received, up to and including `sequence`, and their reminder as read. */
export async function markMessagesRead(ctx, readerId, { ownerId, providerId, sequence }) {
  const participants = { ownerId, providerId };
  const senderId = requireOtherId(readerId, participants);
  const receipt = { ...participants, readerId, sequence, readAt: ctx.clock.now() };
  await updateReadAt(ctx, {
    ...receipt,
    participants: JSON.stringify(participants),
    notification: liveMessage(EVENTS.messageRead, [readerId, senderId], receipt),
  });
  return receipt;
}
