import { randomUUID } from 'node:crypto';
import { addOwner, addSitter } from './users.js';

/** Returns the addresses and request helpers for the conversation between `owner` and `provider`. */
export function buildChat(owner, provider) {
  const participants = { ownerId: owner.id, providerId: provider.id };
  const apiPath = `/conversations/${owner.id}/${provider.id}`;
  const buildMessage = (body, fields) => ({ id: randomUUID(), ...participants, body, ...fields });
  return {
    participants,
    apiPath,
    appPath: `/messages/${owner.id}/${provider.id}`,
    buildMessage,
    sendMessage: (sender, body, fields) => sender.post('/events/message.send', buildMessage(body, fields)),
    markRead: (reader, sequence) => reader.post('/events/message.read', { ...participants, sequence }),
    /** Resolves to the bodies of the latest page, oldest first. */
    getBodies: async (reader) =>
      (await reader.ok.get(`${apiPath}/messages`)).items.map((message) => message.body).reverse(),
  };
}

/** Adds an owner and an approved sitter who have no messages and no booking. */
export async function createChat(backend) {
  const [owner, sitter] = await Promise.all([addOwner(backend), addSitter(backend)]);
  return { owner, sitter, ...buildChat(owner, sitter) };
}

/** Inserts a conversation of read messages from the provider, "Message 1" to "Message {messageCount}". */
export const insertMessageHistory = (backend, participants, messageCount) =>
  backend.db.raw(
    `with conversation as (
      insert into conversations (owner_id, provider_id, last_sequence, last_message_at)
      values (:ownerId, :providerId, :messageCount, :now) returning *)
    insert into messages (id, conversation_id, sequence, sender_id, recipient_id, body, sent_at, read_at)
    select gen_random_uuid(), id, sequence, provider_id, owner_id, 'Message ' || sequence, :now, :now
    from conversation, generate_series(1, last_sequence) sequence`,
    { ...participants, messageCount, now: backend.clock.now() },
  );

export const getUnreadCount = async (user) => (await user.ok.get('/conversations/unread-count')).count;
