import { providerEarnings } from '@maplehound/rules/prices';
import { HOUR, MINUTE, later } from '@maplehound/rules/time';
import { lockBooking } from '../bookings/records.js';
import { inTransaction } from '../core/database.js';
import { workThroughDue } from '../core/sweeper.js';
import { addNotice } from '../notices/notices.js';
import { hasOpenTicket } from '../tickets/systemTickets.js';
import { syncBankAccount } from './bankAccounts.js';
import { openOperation, operationsOf } from './operations.js';

const PAID_AFTER = 48 * HOUR;
const RECHECK_MS = 10 * MINUTE;

/** Keeps the payout of a locked, finished booking equal to what its provider has earned. */
export async function settleEarnings(tx, booking) {
  const amountCents = booking.confirmedAt ? providerEarnings(booking) : 0;
  if (amountCents === 0) {
    await tx.db('payouts').where({ bookingId: booking.id }).delete();
    return;
  }
  const dueAt = later(booking.closedAt, PAID_AFTER);
  await tx
    .db('payouts')
    .insert({
      bookingId: booking.id,
      providerId: booking.providerId,
      amountCents,
      earnedAt: booking.closedAt,
      dueAt,
      nextCheckAt: dueAt,
    })
    .onConflict('bookingId')
    .merge(['amountCents']);
}

/** With no bank account, an open ticket or a pending operation, the payout is retried at `nextCheckAt`. */
async function attemptPayout(ctx, { bookingId, providerId }) {
  const bank = await syncBankAccount(ctx, providerId);
  if (!bank) return;

  await inTransaction(ctx, async (tx) => {
    await lockBooking(tx, bookingId);
    const isBusy = (await operationsOf(tx, bookingId)).some((operation) => operation.status === 'pending');
    if (isBusy || (await hasOpenTicket(tx, bookingId))) return;
    const [payout] = await tx
      .db('payouts')
      .where({ bookingId, status: 'pending' })
      .update({ nextCheckAt: null }, '*');
    if (payout)
      await openOperation(tx, bookingId, {
        kind: 'payout',
        amountCents: payout.amountCents,
        target: bank.id,
      });
  });
}

export async function recordPayoutAnswer(tx, booking, { status, amountCents, declineMessage }) {
  const isPaid = status === 'approved';
  await tx
    .db('payouts')
    .where({ bookingId: booking.id })
    .update(
      isPaid
        ? { status: 'paid', paidAt: tx.clock.now() }
        : { status: 'failed', failureReason: declineMessage },
    );
  await addNotice(tx, booking.providerId, isPaid ? 'payoutSent' : 'payoutFailed', {
    bookingId: booking.id,
    details: { amountCents },
  });
}

export const sweepPayouts = (ctx) =>
  workThroughDue(ctx, { table: 'payouts', column: 'nextCheckAt', retryMs: RECHECK_MS }, attemptPayout);
