import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, later } from '@maplehound/rules/time';

const SWEEP_EVERY_MS = 2 * SECOND;
const BATCH_SIZE = 8;

/**
 * Runs `work` on each row whose `column` has come due. Claiming a row moves that time on by `retryMs`, so
 * other processes skip it, and a row that fails or whose process dies comes round again without blocking
 * the rest. `work` clears or resets the column when it is done.
 */
export async function workThroughDue(ctx, { table, column, retryMs }, work) {
  while (!ctx.stopping.aborted) {
    const now = ctx.clock.now();
    const due = ctx
      .db(table)
      .select('id')
      .where(column, '<=', now)
      .orderBy(column)
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked();
    const rows = await ctx
      .db(table)
      .whereRaw('id = any(array?)', [due])
      .update({ [column]: later(now, retryMs) }, '*');
    if (rows.length === 0) return;
    await Promise.all(
      rows.map((row) =>
        work(ctx, row).catch((err) => ctx.log.error({ err, table, id: row.id }, 'Due work failed')),
      ),
    );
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
