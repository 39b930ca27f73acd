import { isWalk } from '@maplehound/rules/bookingStates';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

function getRoleLabel(booking) {
  if (booking.side === 'provider') return 'Owner';
  return isWalk(booking) ? 'Your walker' : 'Your sitter';
}

/** Shows `booking.other`. `title` (a string) and `subtitle` (an element) replace their name and role. */
export const CounterpartyRow = ({ booking, title = booking.other.name, subtitle }) => (
  <View style={layout.row}>
    <Avatar photo={booking.other.photo} name={booking.other.name} />
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {subtitle ?? <Text variant="quiet">{getRoleLabel(booking)}</Text>}
    </View>
  </View>
);
