// Bank details stay with the processor. The server sees only an id and a label.
import { inTransaction } from '../core/database.js';
import { askProcessor } from './processor.js';

/** Returns the processor's `{ id, label }` for `providerId`, or null. A changed id reschedules waiting payouts. */
export async function syncBankAccount(ctx, providerId) {
  const account = await askProcessor(ctx, 'findBankAccount', { providerId });
  const payoutAccountId = account?.id ?? null;
  await inTransaction(ctx, async (tx) => {
    const changedRowCount = await tx
      .db('providerProfiles')
      .where({ userId: providerId })
      .whereRaw('payout_account_id is distinct from ?', [payoutAccountId])
      .update({ payoutAccountId });
    if (changedRowCount === 0) return;
    await tx
      .db('payouts')
      .where({ providerId })
      .whereNotNull('nextCheckAt')
      .update({ nextCheckAt: tx.db.ref('dueAt') });
  });
  return account;
}

export async function showBankAccount(ctx, providerId) {
  const account = await syncBankAccount(ctx, providerId);
  return { label: account?.label ?? null };
}

export const createBankSetupLink = (ctx, providerId) => askProcessor(ctx, 'bankSetupLink', { providerId });
