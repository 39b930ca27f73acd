// A run is one walker's time with a walk. It is released if the walk is cancelled or given to someone else.
const runOf = (tx, walk) => tx.db('walkRuns').where({ bookingId: walk.id, walkerId: walk.providerId });

export const assignRun = (tx, walk) =>
  tx
    .db('walkRuns')
    .insert({ bookingId: walk.id, walkerId: walk.providerId })
    .onConflict(['bookingId', 'walkerId'])
    .merge({ releasedAt: null });

export const releaseRun = (tx, walk) => runOf(tx, walk).update({ releasedAt: tx.clock.now() });

/** For a walk that an agent completes, where no End was tapped. */
export const closeRun = (tx, walk) => runOf(tx, walk).whereNull('endedAt').update({ endedAt: walk.closedAt });

export const currentRun = (tx, walk) => runOf(tx, walk).first();
