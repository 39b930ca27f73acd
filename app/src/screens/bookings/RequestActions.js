import { firstName } from '@maplehound/rules/names';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../context/DialogHost';
import { useShowToast } from '../../context/ToastHost';
import { useAcceptBooking, useDeclineBooking } from '../../hooks/bookings';
import { layout } from '../../styles/layout';
import { getStatusMessage } from './statusMessages';

function getAcceptMessage(booking) {
  if (booking.status === 'requested')
    return 'We’re confirming the payment, and will tell you when it’s done.';
  if (booking.status === 'cancelled') return getStatusMessage(booking);
  return 'Accepted. The booking is confirmed.';
}

export function RequestActions({ booking }) {
  const acceptBooking = useAcceptBooking();
  const declineBooking = useDeclineBooking();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  // Uses mutateAsync, because a socket event can unmount this component before the response arrives.
  async function handleAccept() {
    try {
      showToast(getAcceptMessage(await acceptBooking.mutateAsync(booking.id)));
    } catch (error) {
      showToast(error.message);
    }
  }

  function confirmDecline() {
    showDialog({
      title: 'Decline this request?',
      body: `We’ll tell ${firstName(booking.other.name)} and release the hold on their card.`,
      confirmLabel: 'Decline',
      danger: true,
      onConfirm: () => declineBooking.mutateAsync(booking.id),
    });
  }

  return (
    <View style={layout.row}>
      <Button
        kind="outlined"
        label="Decline"
        disabled={acceptBooking.isPending}
        onPress={confirmDecline}
        style={layout.fill}
      />
      <Button label="Accept" busy={acceptBooking.isPending} onPress={handleAccept} style={layout.fill} />
    </View>
  );
}
