import { MAX_SEQUENCE } from '@maplehound/rules/schemas/message';
import { presentPerson } from '../accounts/users.js';
import { prepared } from '../core/database.js';
import { notFound } from '../core/errors.js';
import { PAGE_LIMIT_SQL, buildUnreadCountSql } from '../core/listSql.js';
import { readTimeCursor, timeCursor, toPage } from '../core/paging.js';
import { photoLinks } from '../photos/links.js';
import {
  CONVERSATION_ID_SQL,
  HAS_ACCESS_SQL,
  HAS_CONFIRMED_BOOKING_SQL,
  IS_PROVIDER_APPROVED_SQL,
  requireOtherId,
} from './participants.js';

const buildSidePageSql = (side, otherSide) => `(
  select *, ${otherSide}_id as other_id from conversations
  where ${side}_id = :userId and (last_message_at, id) < (:afterAt, :afterId)
  order by last_message_at desc, id desc ${PAGE_LIMIT_SQL})`;

const selectConversationPage = prepared(`
  select m.*, c.owner_id, c.provider_id, c.other_id, c.last_message_at,
    other.display_name as other_name, other.photo_id as other_photo_id,
    ${buildUnreadCountSql('messages', 'recipient_id = :userId and conversation_id = c.id')} as unread_count
  from (
    ${buildSidePageSql('owner', 'provider')} union all ${buildSidePageSql('provider', 'owner')}
    order by last_message_at desc, id desc ${PAGE_LIMIT_SQL}) c
  join users other on other.id = c.other_id
  cross join lateral (select * from messages where conversation_id = c.id order by sequence desc limit 1) m
  order by c.last_message_at desc, c.id desc`);

const selectConversation = prepared(`
  select display_name, photo_id, deleted_at is null as can_send,
    ${HAS_CONFIRMED_BOOKING_SQL} as has_confirmed_booking,
    id = :providerId and ${IS_PROVIDER_APPROVED_SQL} and exists (
      select from service_offers where provider_id = :providerId and active and type <> 'walk'
    ) as has_sitter_profile
  from users where id = :otherId and ${HAS_ACCESS_SQL}`);

export const MESSAGE_PAGE_SQL = `
  select * from messages where conversation_id = ${CONVERSATION_ID_SQL} and sequence < :cursor
  order by sequence desc ${PAGE_LIMIT_SQL}`;
const selectMessagePage = prepared(MESSAGE_PAGE_SQL);

const selectMessage = prepared(`
  select m.*, c.owner_id, c.provider_id
  from messages m join conversations c on c.id = m.conversation_id where m.id = :id`);

const selectUnreadCount = prepared(
  `select ${buildUnreadCountSql('messages', 'recipient_id = :userId')} as count`,
);

export function presentMessage(ctx, row) {
  const { id, ownerId, providerId, sequence, senderId, body, photoId, sentAt, readAt } = row;
  return {
    id,
    ownerId,
    providerId,
    sequence,
    senderId,
    body,
    photo: photoLinks(ctx, photoId),
    sentAt,
    readAt,
  };
}

/** Resolves to the message as clients receive it, or to undefined. It does not check access. */
export async function findMessage(ctx, { id }) {
  const [row] = await selectMessage(ctx, { id });
  return row && presentMessage(ctx, row);
}

/** Lists the conversations of `userId` in both roles, most recent first. */
export async function listConversations(ctx, userId, { cursor }) {
  const rows = await selectConversationPage(ctx, {
    userId,
    ...readTimeCursor(cursor, { newestFirst: true }),
  });
  return toPage(rows, {
    present: (row) => ({
      ownerId: row.ownerId,
      providerId: row.providerId,
      other: presentPerson(ctx, row.otherId, row.otherName, row.otherPhotoId),
      lastMessage: presentMessage(ctx, row),
      unreadCount: row.unreadCount,
    }),
    cursorOf: (row) => timeCursor(row.lastMessageAt, row.conversationId),
  });
}

export async function showConversation(ctx, userId, { ownerId, providerId }) {
  const otherId = requireOtherId(userId, { ownerId, providerId });
  const [row] = await selectConversation(ctx, { userId, otherId, ownerId, providerId });
  if (!row) throw notFound('person');
  const { displayName, photoId, ...flags } = row;
  return { ownerId, providerId, other: presentPerson(ctx, otherId, displayName, photoId), ...flags };
}

/** Lists the messages whose sequence is below `cursor`, newest first. */
export async function listMessages(ctx, userId, { ownerId, providerId, cursor = MAX_SEQUENCE }) {
  requireOtherId(userId, { ownerId, providerId });
  return toPage(await selectMessagePage(ctx, { ownerId, providerId, cursor }), {
    present: (row) => presentMessage(ctx, { ...row, ownerId, providerId }),
    cursorOf: (row) => row.sequence,
  });
}

export const countUnreadMessages = async (ctx, userId) => (await selectUnreadCount(ctx, { userId }))[0];
