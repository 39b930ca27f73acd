/**
 * Deletes the messages that `userId` sent, and any conversation left empty. Previews and unread counts are
 * derived from the remaining messages. Call it with the user's row locked, and before deleting their photos.
 */
export async function eraseUserMessages(tx, userId) {
  const conversationIds = await tx
    .db('conversations')
    .where({ ownerId: userId })
    .orWhere({ providerId: userId })
    .orderBy('id')
    .forUpdate()
    .pluck('id');
  const selectConversations = () => tx.db('conversations').whereIn('id', conversationIds);
  const selectRemainingMessages = () => tx.db('messages').whereRaw('conversation_id = conversations.id');

  await tx.db('messages').whereIn('conversationId', conversationIds).where({ senderId: userId }).delete();
  await selectConversations().whereNotExists(selectRemainingMessages()).delete();
  await selectConversations().update({ lastMessageAt: selectRemainingMessages().max('sentAt') });
}
