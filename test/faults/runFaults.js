import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { createRandom } from '../../dev/bench/random.js';
import { TEST_START, startTestBackend } from '../helpers/testBackend.js';
import { addCareAgent } from '../helpers/users.js';
import { auditRecords } from './audit.js';
import { startCluster } from './cluster.js';
import { createInjector } from './injector.js';
import { startRemoteProcessor } from './remoteProcessor.js';
import { createReport } from './report.js';
import { PAYOUT_DAY, SERVICE_DAY, planScenarios } from './scenarios.js';
import { openSharedClock } from './sharedClock.js';
import { waitUntil } from './waitUntil.js';

const CONCURRENCY = 32;
const BASE_TIMEOUT_MS = 4 * MINUTE;
const TIMEOUT_PER_BOOKING_MS = SECOND;

// An open ticket postpones a payout until an agent resolves it.
const PAYABLE_PAYOUTS = `payouts where status = 'pending' and booking_id not in (select booking_id from tickets)`;

const DUE_WORK_SQL = `
  select from bookings where active and deadline_at is not null
  union all select from payouts where next_check_at <= :now`;

const UNFINISHED_WORK_SQL = `
  select from bookings where active
  union all select from payment_operations where status = 'pending'
  union all select from messages where reminder_due_at is not null
  union all select from notices where email_due_at is not null`;

/** Resolves to the results of `tasks`. A task that throws is reported as a violation. */
async function runTasks(run, tasks) {
  const queue = [...tasks];
  const results = [];
  const reportFailure = (error) => run.report.addViolation('scenario failed', error.stack);
  async function runWorker() {
    while (queue.length > 0 && !run.signal.aborted) results.push(await queue.shift()().catch(reportFailure));
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return results;
}

const waitUntilEmpty = ({ backend, signal }, query) =>
  waitUntil(async () => {
    const { rowCount } = await backend.db.raw(`${query} limit 1`, { now: backend.clock.now() });
    return rowCount === 0;
  }, signal);

/** Waits for the sweeps to finish all work. The clock skips the retry delay of interrupted payouts. */
async function waitForRecovery(run) {
  const { clock } = run.backend;
  await waitUntilEmpty(run, UNFINISHED_WORK_SQL);
  clock.set(+clock.now() + 10 * MINUTE);
  await waitUntilEmpty(run, `${UNFINISHED_WORK_SQL} union all select from ${PAYABLE_PAYOUTS}`);
}

async function runPhases(backend, { seed, bookingCount, onPhase = () => {} }) {
  const timeoutMs = BASE_TIMEOUT_MS + bookingCount * TIMEOUT_PER_BOOKING_MS;
  const report = createReport();
  const injector = createInjector({ backend, report }, createRandom(seed + 1));
  const run = {
    backend,
    report,
    signal: AbortSignal.timeout(timeoutMs),
    agent: await addCareAgent(backend),
    acknowledgedMoves: [],
    recordStep: () => injector.recordStep(run.cluster),
  };
  const processor = await startRemoteProcessor(run, {
    random: createRandom(seed + 2),
    onDecided: run.recordStep,
  });
  run.cluster = await startCluster(run, processor.url);

  onPhase('Requests, responses and chats');
  const scenarios = planScenarios(createRandom(seed), bookingCount);
  const followUps = await runTasks(
    run,
    scenarios.map((scenario) => () => scenario.start(run)),
  );

  onPhase('Walks, expiries and late cancellations');
  backend.clock.set(SERVICE_DAY);
  await runTasks(run, followUps.filter(Boolean));

  onPhase('Completions and payouts');
  backend.clock.set(PAYOUT_DAY);
  await waitUntilEmpty(run, DUE_WORK_SQL);

  onPhase('Recovery and audit');
  injector.stopFaults();
  await processor.stopFaults();
  await waitForRecovery(run);
  if (run.signal.aborted) report.addViolation('timeout', `Work was unfinished after ${timeoutMs} ms.`);
  await auditRecords(run);
  return report;
}

/**
 * Drives `bookingCount` bookings through two server processes under faults, on a throwaway database. Resolves
 * to `{ counts, violations }`. The backend's own in-process server only answers quotes and verification reads.
 */
export async function runFaults(options) {
  const clockDirectory = await mkdtemp(path.join(tmpdir(), 'maplehound-faults-'));
  const clock = openSharedClock(path.join(clockDirectory, 'clock.json'));
  clock.set(TEST_START);
  const backend = await startTestBackend({ clock });
  try {
    return await runPhases(backend, options);
  } finally {
    await backend.close();
    await rm(clockDirectory, { recursive: true });
  }
}
