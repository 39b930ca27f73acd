import { ChatScreen } from './ChatScreen';

export const MESSAGE_ROUTES = {
  Chat: { path: 'messages/:ownerId/:providerId', component: ChatScreen, parentTab: 'Messages' },
};
