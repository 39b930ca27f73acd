import { USER } from './accounts';

const SITTER = { id: '00000000-0000-4000-8000-0000000000c1', name: 'Amélie T.', photo: null };
export const PARTICIPANTS = { ownerId: USER.id, providerId: SITTER.id };
export const CHAT_PATH = `/messages/${USER.id}/${SITTER.id}`;
export const CONVERSATION_ROUTE = `GET /conversations/${USER.id}/${SITTER.id}`;

export const CONVERSATION = {
  ...PARTICIPANTS,
  other: SITTER,
  canSend: true,
  hasConfirmedBooking: false,
  hasSitterProfile: true,
};

export const RECEIVED_MESSAGE = {
  id: 'message-1',
  ...PARTICIPANTS,
  sequence: 1,
  senderId: SITTER.id,
  body: 'Happy to host Biscuit.',
  photo: null,
  sentAt: '2027-01-08T16:00:00.000Z',
  readAt: '2027-01-08T16:05:00.000Z',
};

export const NOTICE = {
  id: 7,
  kind: 'walkReassigned',
  icon: 'cancel',
  tone: 'over',
  title: 'The walk for Pepper went to another walker',
  body: 'That time is free again.',
  link: { label: 'View your jobs', path: '/jobs' },
  role: 'provider',
  createdAt: '2027-01-08T16:00:00.000Z',
  readAt: null,
};

export const toSinglePage = (items) => ({ items, nextCursor: null });

export const MESSAGE_ROUTES = {
  'GET /conversations': toSinglePage([
    { ...PARTICIPANTS, other: SITTER, lastMessage: RECEIVED_MESSAGE, unreadCount: 0 },
  ]),
  'GET /conversations/unread-count': { count: 0 },
  [CONVERSATION_ROUTE]: CONVERSATION,
  [`${CONVERSATION_ROUTE}/messages`]: toSinglePage([RECEIVED_MESSAGE]),
  'POST /events/message.send': ({ body }) => ({
    ...body,
    sequence: 2,
    sentAt: '2027-01-08T17:00:00.000Z',
    senderId: USER.id,
    photo: null,
    readAt: null,
  }),
  'POST /events/message.read': ({ body }) => ({
    ...body,
    readerId: USER.id,
    readAt: '2027-01-08T17:00:00.000Z',
  }),
  'GET /notices': toSinglePage([NOTICE]),
  'GET /notices/unread-count': { count: 0 },
  'POST /notices/read': '',
};
