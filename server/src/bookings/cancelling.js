import { formatMoney } from '@maplehound/rules/format';
import { cancellationTerms } from '@maplehound/rules/refunds';
import { inTransaction } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { applyMove, lockCurrentBooking } from './moves.js';
import { requireSide } from './records.js';

/** Cancels a stay or a walk for either side. `expectedRefundCents` is what the dialog showed. */
export const cancelBooking = (ctx, userId, id, { expectedRefundCents } = {}) =>
  inTransaction(ctx, async (tx) => {
    const booking = await lockCurrentBooking(tx, id);
    const role = requireSide(booking, userId);
    if (booking.status === 'cancelled') return;
    if (booking.status === 'in_progress')
      throw conflict('wrong_status', 'This booking has started. Contact support to cancel it.');

    const terms = cancellationTerms(booking, role, tx.clock.now());
    if (terms && expectedRefundCents !== undefined && expectedRefundCents !== terms.refundCents) {
      throw conflict('refund_changed', `The refund is now ${formatMoney(terms.refundCents)}.`, {
        cancellation: terms,
      });
    }
    await applyMove(tx, booking, 'cancel', {
      by: { role, id: userId },
      changes: { refundDueCents: terms?.refundCents },
    });
  });
