import { formatMoney } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../context/DialogHost';
import { useShowToast } from '../../context/ToastHost';
import { useCancelBooking } from '../../hooks/bookings';

function formatRefundMessage(booking, { basis, refundCents }) {
  const amount = formatMoney(refundCents);
  if (basis === 'notCharged' && booking.isConfirming)
    return `You won’t pay anything. If the ${amount} charge has just gone through, we’ll refund it in full.`;
  if (basis === 'notCharged')
    return `You haven’t been charged. We’ll release the ${amount} hold on your card.`;
  if (basis === 'notOwner')
    return `${firstName(booking.other.name)} gets a full refund, and you won’t be paid for this booking.`;
  if (basis === 'late')
    return `It’s within 48 hours of the start, so you’ll get half back: ${amount} of ${formatMoney(booking.totalCents)}.`;
  return `You’ll get a full refund of ${amount}.`;
}

export function CancelButton({ booking }) {
  const cancelBooking = useCancelBooking();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  // A sitter declines an unanswered request instead.
  if (booking.side === 'provider' && booking.status === 'requested') return null;

  function confirmCancellation(title, terms) {
    showDialog({
      title,
      body: formatRefundMessage(booking, terms),
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, cancel',
      danger: true,
      async onConfirm() {
        try {
          await cancelBooking.mutateAsync({ id: booking.id, expectedRefundCents: terms.refundCents });
          showToast('The booking is cancelled.');
        } catch (error) {
          if (error.code !== 'refund_changed') throw error;
          confirmCancellation('The refund has changed. Still cancel?', error.body.cancellation);
        }
      },
    });
  }

  return (
    <Button
      kind="outlined"
      danger
      label="Cancel booking"
      onPress={() => confirmCancellation('Cancel this booking?', booking.cancellation)}
    />
  );
}
