// Tickets that the server raises when a booking needs a person.
export const CAUSES = {
  paymentUnknown: 'The card processor has not answered an operation for 15 minutes. We are still asking.',
  releaseDeclined: 'The card processor declined to release this hold.',
  refundDeclined: 'The card processor declined this refund.',
  payoutDeclined: 'The payout to the provider’s bank was declined.',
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
