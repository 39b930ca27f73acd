// Start and End carry the time of the tap, which may be long before they arrive.
import { EARLY_START } from '@maplehound/rules/deadlines';
import { formatMoment } from '@maplehound/rules/format';
import { later } from '@maplehound/rules/time';
import { applyMove, lockCurrentBooking } from '../bookings/moves.js';
import { activeBookingsOf } from '../bookings/records.js';
import { inTransaction } from '../core/database.js';
import { conflict, forbidden, notFound } from '../core/errors.js';
import { localStamp } from '../core/zones.js';
import { addNotice } from '../notices/notices.js';
import { lockProvider } from '../providers/profiles.js';
import { raiseTicket } from '../tickets/systemTickets.js';
import { currentRun } from './runs.js';

export const notStarted = () => conflict('not_started', 'This walk hasn’t been started.');

/** Moves a locked walk on to where its walker's run has got to. */
export async function followRun(tx, walk) {
  const run = await currentRun(tx, walk);
  const by = { role: 'provider', id: run.walkerId };
  const started =
    run.startedAt && walk.status === 'matched'
      ? await applyMove(tx, walk, 'start', { by, at: run.startedAt })
      : walk;
  if (run.endedAt && started.status === 'in_progress')
    await applyMove(tx, started, 'complete', { by, at: run.endedAt });
}

const withRun = (work) => (ctx, walkerId, event) =>
  inTransaction(ctx, async (tx) => {
    const walker = await lockProvider(tx, walkerId);
    const walk = await lockCurrentBooking(tx, event.bookingId);
    const run = await tx.db('walkRuns').where({ bookingId: walk.id, walkerId }).forNoKeyUpdate().first();
    if (!run) throw notFound('booking');
    await work(tx, { walker, walk, run, event, at: new Date(Math.min(event.at, tx.clock.now())) });
  });

async function recordTap(tx, run, { id, kind, lat, lng }, column, at) {
  await tx
    .db('walkRuns')
    .where({ id: run.id })
    .update({ [column]: at, lastSignalAt: tx.clock.now() });
  const position = run.isRouteErased ? {} : { lat, lng };
  await tx
    .db('walkEvents')
    .insert({ runId: run.id, id, kind, at, ...position })
    .onConflict()
    .ignore();
}

async function requireStartable(tx, { walker, walk, run, at }) {
  if (walker.approvalStatus !== 'approved' && !(at < walker.suspendedAt))
    throw forbidden('You can’t start a walk while your profile is suspended.');
  if (run.releasedAt && at >= run.releasedAt)
    throw conflict('released', 'This walk was cancelled or reassigned before you started it.');

  if (walk.status === 'completed' && at >= walk.closedAt)
    throw conflict('released', 'Our care team marked this walk as completed before you started it.');
  const earliest = later(walk.startAt, -EARLY_START);
  if (at < earliest)
    throw conflict(
      'too_early',
      `You can start this walk from ${formatMoment(localStamp(earliest, walk.timeZone))}`,
    );

  const isBusy = await activeBookingsOf(tx, {
    providerId: run.walkerId,
    serviceType: 'walk',
    status: 'in_progress',
  }).first('id');
  if (isBusy && !run.releasedAt)
    throw conflict('already_walking', 'End your current walk before you start another.');
}

export const startWalk = withRun(async (tx, tap) => {
  const { walk, run, event, at } = tap;
  if (run.startedAt) return;
  await requireStartable(tx, tap);
  await recordTap(tx, run, event, 'startedAt', at);
  if (!run.releasedAt) return followRun(tx, walk);

  // Start was tapped first, in a phone with no signal. The record is kept, and a person settles the money.
  await raiseTicket(tx, walk.id, 'walkDisputed');
  await addNotice(tx, run.walkerId, 'walkDisputed', { bookingId: walk.id });
});

export const endWalk = withRun(async (tx, { walk, run, event, at }) => {
  if (!run.startedAt) throw notStarted();
  if (run.endedAt) return;
  const endedAt = new Date(Math.max(at, run.startedAt));
  await recordTap(tx, run, event, 'endedAt', endedAt);
  await tx.db('routePoints').where({ runId: run.id }).where('at', '>', endedAt).delete();
  if (!run.releasedAt) await followRun(tx, walk);
});
