import { EVENTS } from '@maplehound/rules/events';
import { messageListSchema, messageReadSchema, messageSendSchema } from '@maplehound/rules/schemas/message';
import { cursorQuerySchema } from '../core/paging.js';
import { markMessagesRead } from './readReceipts.js';
import { sendMessage } from './sending.js';
import {
  countUnreadMessages,
  findMessage,
  listConversations,
  listMessages,
  showConversation,
} from './views.js';

export const messageRoutes = {
  'GET /conversations': {
    access: 'user',
    input: cursorQuerySchema,
    run: (ctx, { user, input }) => listConversations(ctx, user.id, input),
  },
  'GET /conversations/unread-count': {
    access: 'user',
    run: (ctx, { user }) => countUnreadMessages(ctx, user.id),
  },
  'GET /conversations/:ownerId/:providerId': {
    access: 'user',
    run: (ctx, { user, params }) => showConversation(ctx, user.id, params),
  },
  'GET /conversations/:ownerId/:providerId/messages': {
    access: 'user',
    input: messageListSchema,
    run: (ctx, { user, params, input }) => listMessages(ctx, user.id, { ...input, ...params }),
  },
};

export const messageEvents = {
  [EVENTS.messageSend]: {
    access: 'user',
    input: messageSendSchema,
    run: (ctx, { user, input }) => sendMessage(ctx, user.id, input),
  },
  [EVENTS.messageRead]: {
    access: 'user',
    input: messageReadSchema,
    run: (ctx, { user, input }) => markMessagesRead(ctx, user.id, input),
  },
};

export const messageRelays = { [EVENTS.messageNew]: findMessage };
