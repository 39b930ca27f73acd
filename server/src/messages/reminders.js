import { MINUTE } from '@maplehound/rules/time';
import { inTransaction, prepared } from '../core/database.js';
import { workThroughDue } from '../core/sweeper.js';
import { addNotice } from '../notices/notices.js';

// Returns no row if the message was read or erased after the sweep claimed it.
const clearReminder = prepared(`
  update messages m set reminder_due_at = null
  from conversations c
  where m.id = :id and m.reminder_due_at is not null and c.id = m.conversation_id
  returning c.owner_id, c.provider_id, not exists (
    select from messages earlier
    where earlier.recipient_id = m.recipient_id and earlier.conversation_id = m.conversation_id
      and earlier.sequence < m.sequence and earlier.read_at is null) as is_first_unread`);

/** Only the first unread message adds a notice, so a run of unread messages has one reminder. */
const remindRecipient = (ctx, { id, senderId, recipientId }) =>
  inTransaction(ctx, async (tx) => {
    // Users are locked before messages, in the same order as account deletion.
    const users = await tx.db('users').whereIn('id', [senderId, recipientId]).forShare().select('deletedAt');
    const [reminder] = await clearReminder(tx, { id });
    if (!reminder?.isFirstUnread || users.some((user) => user.deletedAt)) return;
    const { ownerId, providerId } = reminder;
    await addNotice(tx, recipientId, 'messagesUnread', {
      personId: senderId,
      details: { ownerId, providerId },
    });
  });

export const sweepUnreadMessages = (ctx) =>
  workThroughDue(ctx, { table: 'messages', column: 'reminderDueAt', retryMs: MINUTE }, remindRecipient);
