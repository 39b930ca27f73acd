const getConversationPath = ({ ownerId, providerId }) =>
  `/conversations/${encodeURIComponent(ownerId)}/${encodeURIComponent(providerId)}`;

export const fetchConversations = (http, cursor) => http.get('/conversations', { params: { cursor } });
export const fetchUnreadMessageCount = (http) => http.get('/conversations/unread-count');
export const fetchConversation = (http, participants) => http.get(getConversationPath(participants));
export const fetchMessages = (http, participants, cursor) =>
  http.get(`${getConversationPath(participants)}/messages`, { params: { cursor } });
