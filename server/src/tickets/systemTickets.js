// Tickets that the server raises when a booking needs a person.
export const CAUSES = {
  paymentUnknown: 'The card processor has not answered an operation for 15 minutes. We are still asking.',
  releaseDeclined: 'The card processor declined to release this hold.',
  refundDeclined: 'The card processor declined this refund.',
  payoutDeclined: 'The payout to the provider’s bank was declined.',
  providerSuspended:
    'The provider was suspended. Swap the walker or contact the owner. A job that has not started is cancelled at its start, with a full refund.',
  walkNotStarted: 'The walk was not started by the end of its window.',
  walkOverdue: 'The walk is running more than 30 minutes over.',
  walkDisputed:
    'The walker had started offline before this walk was cancelled or reassigned. Their record is kept. Settle the money.',
};

/** A booking has at most one open ticket for each cause. */
export const raiseTicket = (tx, bookingId, cause) =>
  tx
    .db('tickets')
    .insert({ bookingId, cause, body: CAUSES[cause], createdAt: tx.clock.now() })
    .onConflict()
    .ignore();

export const hasOpenTicket = async (ctx, bookingId) =>
  Boolean(await ctx.db('tickets').where({ bookingId, status: 'open' }).first('id'));

/** Resolves the booking's open ticket for `cause`, if it has one. */
export const resolveSystemTicket = (tx, bookingId, cause, { agentId, answer }) =>
  tx
    .db('tickets')
    .where({ bookingId, cause, status: 'open' })
    .update({ status: 'resolved', answer, resolvedBy: agentId, resolvedAt: tx.clock.now() });
