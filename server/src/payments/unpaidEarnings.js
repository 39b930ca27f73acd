import { syncBankAccount } from './bankAccounts.js';
import { getPayoutTotals } from './payoutViews.js';

/** Resolves to the total of the pending and failed payouts of `providerId`. */
export async function sumUnpaidCents(ctx, providerId) {
  const { pendingCents, failedCents } = await getPayoutTotals(ctx, providerId);
  return pendingCents + failedCents;
}

/** False if `providerId` has no bank account, or if that account declined a payout that has not been retried. */
export async function hasUsableBank(ctx, providerId) {
  const bank = await syncBankAccount(ctx, providerId);
  if (!bank) return false;
  const declinedOperation = await ctx
    .db('paymentOperations')
    .where({ isStuck: true, kind: 'payout', status: 'declined', target: bank.id })
    .first('id');
  return !declinedOperation;
}
