import {
  canAgentComplete,
  canRetryOperation,
  getRefundableCents,
  getUnpaidRunCents,
  isPayoutSent,
} from '@maplehound/rules/agentLimits';
import { findMove } from '@maplehound/rules/bookingStates';
import { formatMoney } from '@maplehound/rules/format';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { moneySummary } from '@maplehound/rules/paymentPlan';
import { agentAmountSchema, agentCancelSchema, bookingActionSchema } from '@maplehound/rules/schemas/care';
import { cancelAsAgent, completeAsAgent, refundAsAgent } from '../../bookings/agentActions.js';
import { lockCurrentBooking } from '../../bookings/moves.js';
import { conflict, notFound } from '../../core/errors.js';
import { payReleasedRun, retryOperation } from '../../payments/agentActions.js';
import { syncBankAccount } from '../../payments/bankAccounts.js';
import { operationsOf } from '../../payments/operations.js';
import { actionsOn, requireNoNewerAction } from '../actions.js';
import { listHistory, listStartedRuns, loadBookingSummary } from '../bookingDetails.js';
import { formatBookingTitle } from '../labels.js';
import { queryTickets } from './tickets.js';

async function loadBookingPage(ctx, { params: { id } }) {
  const summary = await loadBookingSummary(ctx, id);
  const { booking } = summary;
  const [operations, payout, history, runs, tickets, actions] = await Promise.all([
    operationsOf(ctx, id),
    ctx.db('payouts').where({ bookingId: id }).first(),
    listHistory(ctx, id),
    listStartedRuns(ctx, id),
    queryTickets(ctx).where('t.bookingId', id).orderByRaw('t.status, t.created_at desc').limit(PAGE_SIZE),
    actionsOn(ctx, id),
  ]);
  return {
    ...summary,
    title: formatBookingTitle(booking),
    operations,
    payout,
    history,
    tickets,
    actions,
    runs: runs.map((run) => ({ ...run, unpaidCents: getUnpaidRunCents(booking, run, operations) })),
    money: moneySummary(booking, operations),
    canCancel: Boolean(findMove(booking, 'cancel', 'agent')),
    canComplete: canAgentComplete(booking),
    isPaidOut: isPayoutSent(operations),
    refundableCents: getRefundableCents(booking, operations),
    retryableOperations: operations.filter(canRetryOperation),
  };
}

/** `run(tx, booking, action)` gets the locked booking, and returns the `{ action, message }` to record and show. */
const createBookingForm = ({ run, ...form }) => ({
  ...form,
  page: 'GET /bookings/:id',
  async act(tx, { agent, params: { id, ...params }, input, prepared }) {
    const booking = await lockCurrentBooking(tx, id);
    await requireNoNewerAction(tx, {
      subjectId: id,
      subjectName: 'this booking',
      lastActionId: input.lastActionId,
    });
    const outcome = await run(tx, booking, { ...params, ...input, ...prepared, agentId: agent.id });
    return { ...outcome, subjectId: id, reason: input.reason, goTo: `/bookings/${id}` };
  },
});

async function loadPayee(ctx, { params }) {
  const run = await ctx.db('walkRuns').where({ id: params.runId, bookingId: params.id }).first();
  if (!run) throw notFound('walk');
  const bank = await syncBankAccount(ctx, run.walkerId);
  if (!bank)
    throw conflict('no_bank', 'This walker has no bank account yet. Ask them to add one under Payouts.');
  return { run, bankId: bank.id };
}

export const bookingPages = {
  'GET /bookings/:id': { view: 'bookings/detail', load: loadBookingPage },

  'POST /bookings/:id/cancel': createBookingForm({
    input: agentCancelSchema,
    async run(tx, booking, action) {
      await cancelAsAgent(tx, booking, action);
      return { action: 'Cancelled the booking', message: 'The booking is cancelled.' };
    },
  }),

  'POST /bookings/:id/complete': createBookingForm({
    input: bookingActionSchema,
    async run(tx, booking, action) {
      await completeAsAgent(tx, booking, action);
      return { action: 'Completed the walk', message: 'The walk is completed.' };
    },
  }),

  'POST /bookings/:id/refund': createBookingForm({
    input: agentAmountSchema,
    async run(tx, booking, action) {
      await refundAsAgent(tx, booking, action);
      const amount = formatMoney(action.amountCents);
      return { action: `Ordered a refund of ${amount}`, message: `You ordered a refund of ${amount}.` };
    },
  }),

  'POST /bookings/:id/payments/:operationId/retry': createBookingForm({
    input: bookingActionSchema,
    async run(tx, booking, action) {
      const kind = await retryOperation(tx, booking, action);
      return {
        action: `Retried the ${kind}`,
        message: `You retried the ${kind}. The result shows under Money.`,
      };
    },
  }),

  'POST /bookings/:id/runs/:runId/pay': createBookingForm({
    input: agentAmountSchema,
    prepare: loadPayee,
    async run(tx, booking, action) {
      await payReleasedRun(tx, booking, action);
      const amount = formatMoney(action.amountCents);
      return { action: `Ordered a payout of ${amount}`, message: `You ordered a payout of ${amount}.` };
    },
  }),
};
