import { useState } from 'react';
import { useIsWide } from '../../hooks/device';
import { ConversationList } from './ConversationList';
import { SplitView } from './SplitView';
import { useOpenChat } from './useOpenChat';

export function MessagesTab() {
  const [participants, setParticipants] = useState(null);
  const isWide = useIsWide();
  const openChat = useOpenChat();
  if (isWide) return <SplitView participants={participants} onSelect={setParticipants} />;
  return <ConversationList onSelect={openChat} />;
}
