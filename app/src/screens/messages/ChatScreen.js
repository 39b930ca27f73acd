import { useIsWide } from '../../hooks/device';
import { getPairId } from '../../hooks/messageCache';
import { SplitView } from './SplitView';
import { Thread } from './Thread';

export function ChatScreen({ navigation, route: { params: participants } }) {
  const isWide = useIsWide();
  if (isWide) return <SplitView participants={participants} onSelect={navigation.setParams} />;
  return <Thread key={getPairId(participants)} participants={participants} />;
}
