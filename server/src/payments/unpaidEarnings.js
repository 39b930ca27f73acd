import { askProcessor } from './processor.js';

/** Resolves to the total of the pending and failed payouts of `providerId`. */
export async function sumUnpaidCents(ctx, providerId) {
  const { sum } = await ctx
    .db('payouts')
    .where({ providerId })
    .whereNot({ status: 'paid' })
    .sum('amountCents')
    .first();
  return sum ?? 0;
}

/** False if `providerId` has no bank account, or if that account declined a payout that is still failed. */
export async function hasUsableBank(ctx, providerId) {
  const bank = await askProcessor(ctx, 'findBankAccount', { providerId });
  if (!bank) return false;
  const failedBookingIds = ctx.db('payouts').where({ providerId, status: 'failed' }).select('bookingId');
  const declinedOperation = await ctx
    .db('paymentOperations')
    .where({ kind: 'payout', status: 'declined', target: bank.id })
    .whereIn('bookingId', failedBookingIds)
    .first('id');
  return !declinedOperation;
}
