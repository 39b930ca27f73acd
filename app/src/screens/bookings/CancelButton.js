import { formatMoney } from '@maplehound/rules/format';
import { Button } from '../../components/Button';
import { useShowDialog } from '../../context/DialogHost';
import { useCancelBooking } from '../../hooks/bookings';

function formatRefundMessage({ basis, refundCents }) {
  const amount = formatMoney(refundCents);
  if (basis === 'notCharged')
    return `You haven’t been charged. We’ll release the ${amount} hold on your card.`;
  if (basis === 'notOwner') return 'The owner gets a full refund, and you won’t be paid for this booking.';
  if (basis === 'late') return `It starts within 48 hours, so you’ll get half back: ${amount}.`;
  return `You’ll get a full refund of ${amount}.`;
}

export function CancelButton({ booking }) {
  const cancelBooking = useCancelBooking();
  const showDialog = useShowDialog();
  // A sitter declines an unanswered request instead.
  if (booking.side === 'provider' && booking.status === 'requested') return null;

  function confirmCancellation(title, terms) {
    showDialog({
      title,
      body: formatRefundMessage(terms),
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, cancel',
      danger: true,
      async onConfirm() {
        try {
          await cancelBooking.mutateAsync({ id: booking.id, expectedRefundCents: terms.refundCents });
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
