import { isActive } from '@maplehound/rules/bookingStates';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../styles/layout';
import { hasStarted } from './bookingHistory';

/** Returns the label of the button that opens the Walk screen, or null if that screen has nothing to show. */
function getOpenWalkLabel(booking) {
  const { side, status } = booking;
  if (status === 'in_progress') return side === 'owner' ? 'Watch live' : 'Back to the walk';
  if (status === 'matched' && side === 'provider') return 'Go to the walk';
  return hasStarted(booking) ? 'Walk summary' : null;
}

const canBookAgain = (booking) => booking.side === 'owner' && !isActive(booking);

export const hasWalkActions = (booking) => canBookAgain(booking) || getOpenWalkLabel(booking) !== null;

export function WalkActions({ booking }) {
  const navigation = useNavigation();
  const openWalkLabel = getOpenWalkLabel(booking);
  return (
    <View style={layout.row}>
      {openWalkLabel && (
        <Button
          kind={canBookAgain(booking) ? 'outlined' : 'filled'}
          label={openWalkLabel}
          onPress={() => navigation.navigate('Walk', { id: booking.id })}
          style={layout.fill}
        />
      )}
      {canBookAgain(booking) && (
        <Button
          label="Book again"
          onPress={() => navigation.navigate('WalkRequest', { templateId: booking.id })}
          style={layout.fill}
        />
      )}
    </View>
  );
}
