// The money protocol: decide in a transaction, call the processor outside it, record in another.
import { moveAfterAnswer, nextOperation } from '@maplehound/rules/paymentPlan';
import { MINUTE, SECOND, later } from '@maplehound/rules/time';
import { applyMove } from '../bookings/moves.js';
import { lockBooking, publishStatus, saveBooking } from '../bookings/records.js';
import { inTransaction, prepared } from '../core/database.js';
import { workThroughDue } from '../core/sweeper.js';
import { addNotice } from '../notices/notices.js';
import { raiseTicket } from '../tickets/systemTickets.js';
import { recordPayoutAnswer } from './payouts.js';
import { PROCESSOR_TIMEOUT_MS, askProcessor } from './processor.js';

const RETRY_MS = PROCESSOR_TIMEOUT_MS + 2 * SECOND;
const TICKET_AFTER_MS = 15 * MINUTE;

const selectOperations = prepared(
  'select * from payment_operations where booking_id = :bookingId order by position',
);

export const operationsOf = (ctx, bookingId) => selectOperations(ctx, { bookingId });

/**
 * Step 1: records the intent, with its arguments frozen. A request carries it out as soon as it commits.
 * A sweep leaves it to the payment sweep, so that a slow processor cannot hold deadlines up.
 */
export async function openOperation(tx, bookingId, { kind, amountCents, target, runId }) {
  const createdAt = tx.clock.now();
  const nextAttemptAt = tx.inBackground ? createdAt : later(createdAt, RETRY_MS);
  const [operation] = await tx
    .db('paymentOperations')
    .insert({ bookingId, kind, amountCents, target, runId, createdAt, nextAttemptAt }, '*');
  if (tx.inBackground) return;
  // The decision stands whatever happens next: the sweep finishes what this cannot.
  tx.afterCommit((ctx) =>
    carryOut(ctx, operation).catch((err) =>
      ctx.log.error({ err, id: operation.id }, 'A payment was left for the sweep'),
    ),
  );
}

/** Opens whatever the locked booking needs next, if anything. */
export async function planPayment(tx, booking) {
  const operation = nextOperation(booking, await operationsOf(tx, booking.id));
  if (operation) await openOperation(tx, booking.id, operation);
}

/** Asks again now about the booking's pending operation, for a caller who is waiting on it. */
export async function resumePayment(ctx, bookingId) {
  const pending = (await operationsOf(ctx, bookingId)).find((operation) => operation.status === 'pending');
  if (pending) await carryOut(ctx, pending);
}

const isAnswer = (reply) =>
  reply?.status === 'declined' || (reply?.status === 'approved' && Boolean(reply.reference));

/** Step 2: anything but "approved" or "declined" is unknown, and is asked again later with the same key. */
async function carryOut(ctx, operation) {
  const { id: key, kind, bookingId, amountCents, target } = operation;
  const reply = await askProcessor(ctx, kind, { key, bookingId, amountCents, target }).catch(() => null);
  if (isAnswer(reply)) await inTransaction(ctx, (tx) => recordAnswer(tx, operation, reply));
  else if (ctx.clock.now() - operation.createdAt >= TICKET_AFTER_MS)
    await inTransaction(ctx, (tx) => reportSilence(tx, operation));
}

/** Step 3: only the first answer to arrive is recorded. */
async function recordAnswer(tx, { id, bookingId }, reply) {
  let booking = await lockBooking(tx, bookingId);
  const outcome =
    reply.status === 'approved'
      ? { reference: reply.reference }
      : { declineCode: reply.code, declineMessage: reply.message };
  const [operation] = await tx
    .db('paymentOperations')
    .where({ id, status: 'pending' })
    .update({ status: reply.status, ...outcome, answeredAt: tx.clock.now(), nextAttemptAt: null }, '*');
  if (!operation) return;

  if (operation.kind === 'hold' && operation.reference)
    booking = await saveBooking(tx, booking, { paymentIntentId: operation.reference });
  await reportAnswer(tx, booking, operation);

  const event = moveAfterAnswer(booking, await operationsOf(tx, bookingId));
  if (event) {
    await applyMove(tx, booking, event);
  } else {
    await planPayment(tx, booking);
    await publishStatus(tx, booking);
  }
}

async function notifyRunWalker(tx, { runId, bookingId, status, amountCents }) {
  const { walkerId } = await tx.db('walkRuns').where({ id: runId }).first('walkerId');
  const noticeKind = status === 'approved' ? 'payoutSent' : 'payoutFailed';
  await addNotice(tx, walkerId, noticeKind, { bookingId, details: { amountCents } });
}

async function reportAnswer(tx, booking, operation) {
  const { kind, status, amountCents, runId } = operation;
  if (runId) await notifyRunWalker(tx, operation);
  else if (kind === 'payout') await recordPayoutAnswer(tx, booking, operation);
  if (kind === 'refund' && status === 'approved') {
    await addNotice(tx, booking.ownerId, 'refunded', { bookingId: booking.id, details: { amountCents } });
  }
  if (status === 'declined' && ['release', 'refund', 'payout'].includes(kind))
    await raiseTicket(tx, booking.id, `${kind}Declined`);
}

async function reportSilence(tx, { id, bookingId }) {
  const isFirst = await tx
    .db('paymentOperations')
    .where({ id, status: 'pending', ticketRaisedAt: null })
    .update({ ticketRaisedAt: tx.clock.now() });
  if (isFirst) await raiseTicket(tx, bookingId, 'paymentUnknown');
}

export const sweepOperations = (ctx) =>
  workThroughDue(ctx, { table: 'paymentOperations', column: 'nextAttemptAt', retryMs: RETRY_MS }, carryOut);
