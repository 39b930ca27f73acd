import { inTransaction } from '@maplehound/server/core/database';

async function hasBlockedQuery(db) {
  const { rowCount } = await db.raw(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

/** Runs `work(tx)`, starts `sendRequest()`, and commits once that request is blocked on a lock or has finished. */
export async function overlapWithTransaction(backend, work, sendRequest) {
  let response;
  await inTransaction(backend.ctx, async (tx) => {
    await work(tx);
    let isFinished = false;
    response = sendRequest().finally(() => (isFinished = true));
    let isBlocked = false;
    while (!isFinished && !isBlocked) isBlocked = await hasBlockedQuery(backend.db);
  });
  return response;
}
