import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, later } from '@maplehound/rules/time';

const SWEEP_EVERY_MS = 2 * SECOND;
export const MAX_CONCURRENT_ROWS = 8;

/** Claiming postpones `column` by `retryMs`, so other processes skip the row, and a failed row is retried. */
function claimDueRows(ctx, { table, column, retryMs }, maxRowCount) {
  const now = ctx.clock.now();
  const dueIds = ctx
    .db(table)
    .select('id')
    .where(column, '<=', now)
    .orderBy(column)
    .limit(maxRowCount)
    .forNoKeyUpdate()
    .skipLocked();
  return ctx
    .db(table)
    .whereRaw('id = any(array?)', [dueIds])
    .update({ [column]: later(now, retryMs) }, '*');
}

/**
 * Runs `work` on each row of `queue.table` whose `queue.column` is due. `work` must clear or reset that column.
 * Rows are claimed as tasks finish, so a stalled task delays no other row.
 */
export async function workThroughDue(ctx, queue, work) {
  const tasks = new Set();

  function startTask(row) {
    const task = work(ctx, row)
      .catch((err) => ctx.log.error({ err, table: queue.table, id: row.id }, 'Due work failed'))
      .finally(() => tasks.delete(task));
    tasks.add(task);
  }

  try {
    while (!ctx.stopping.aborted) {
      const wasIdle = tasks.size === 0;
      const rows = await claimDueRows(ctx, queue, MAX_CONCURRENT_ROWS - tasks.size);
      if (wasIdle && rows.length === 0) return;
      rows.forEach(startTask);
      if (tasks.size > 0) await Promise.race([...tasks, pause(SWEEP_EVERY_MS, null, { ref: false })]);
    }
  } finally {
    await Promise.all(tasks);
  }
}

/** Each job has a loop of its own, so a dead mail server or a slow processor delays nothing else. */
export function createSweeper(serverCtx, jobs) {
  const stopper = new AbortController();
  const ctx = { ...serverCtx, inBackground: true, stopping: stopper.signal };
  let loops = [];

  async function repeat(job) {
    const signal = AbortSignal.any([ctx.stopping]);
    while (!signal.aborted) {
      await job(ctx).catch((err) => ctx.log.error({ err, job: job.name }, 'A sweep failed'));
      await pause(SWEEP_EVERY_MS, null, { signal }).catch(() => {});
    }
  }

  return {
    async sweepOnce() {
      for (const job of jobs) await job(ctx);
    },
    start() {
      loops = jobs.map(repeat);
    },
    async stop() {
      stopper.abort();
      await Promise.all(loops);
    },
  };
}
