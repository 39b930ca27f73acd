export const messageNoticeKinds = {
  // The message text is omitted, because it may contain a door code or an address.
  messagesUnread: ({ person, details }) => ({
    topic: 'messages',
    icon: 'message-text-outline',
    tone: 'olive',
    title: `${person} sent you a message`,
    body: 'Open the conversation to read it and reply.',
    link: { label: 'Read and reply', path: `/messages/${details.ownerId}/${details.providerId}` },
  }),
};
