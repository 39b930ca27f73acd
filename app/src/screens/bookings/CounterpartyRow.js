import { isWalk } from '@maplehound/rules/bookingStates';
import { DELETED_USER, firstName } from '@maplehound/rules/names';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/account';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { useOpenChat } from '../messages/useOpenChat';

function getRoleLabel(booking) {
  if (booking.side === 'provider') return 'Owner';
  return isWalk(booking) ? 'Your walker' : 'Your sitter';
}

function ChatButton({ booking: { side, other } }) {
  const { id: userId } = useMe();
  const openChat = useOpenChat();
  const [ownerId, providerId] = side === 'owner' ? [userId, other.id] : [other.id, userId];
  return (
    <IconButton
      icon="message-text-outline"
      label={`Message ${firstName(other.name)}`}
      backgroundColor={colours.green}
      onPress={() => openChat({ ownerId, providerId, other })}
    />
  );
}

/** Shows `booking.other`. `title` (a string) and `subtitle` (an element) replace their name and role. */
export const CounterpartyRow = ({ booking, title = booking.other.name, subtitle }) => (
  <View style={layout.row}>
    <Avatar photo={booking.other.photo} name={booking.other.name} />
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {subtitle ?? <Text variant="quiet">{getRoleLabel(booking)}</Text>}
    </View>
    {booking.other.name !== DELETED_USER && <ChatButton booking={booking} />}
  </View>
);
