// The processor stand-in behind HTTP, with seeded faults.
import { setTimeout as delay } from 'node:timers/promises';
import { PROCESSOR_TIMEOUT_MS } from '@maplehound/server/payments/processor';
import express from 'express';
import { createApiClient } from '../../dev/apiClient.js';
import { startSite } from '../../dev/standIns/site.js';

const OPERATIONS = ['hold', 'capture', 'release', 'refund', 'payout'];
const READS = ['listCards', 'findBankAccount'];
const FAULT_PROBABILITY = 0.16;
const FAULT_CYCLE = ['reply lost', 'stall', 'decline', 'request lost'];
// Some stalls outlast the server's timeout, and the processor still acts on them afterwards.
const MAX_STALL_MS = PROCESSOR_TIMEOUT_MS * 1.25;

export function createProcessorClient(url) {
  const { post } = createApiClient(url).ok;
  return Object.fromEntries(
    [...OPERATIONS, ...READS].map((call) => [call, (args) => post(`/${call}`, args)]),
  );
}

/** `onDecided` is called between a decision and its reply, where a crash leaves the outcome unrecorded. */
export async function startRemoteProcessor({ backend, report }, { random, onDecided }) {
  const { processor } = backend;
  const stalledCalls = [];
  const seenKeys = new Set();
  let faultCount = 0;
  let isFaulty = true;

  function drawFault(call, key) {
    const isRepeat = seenKeys.has(key);
    seenKeys.add(key);
    if (!isFaulty || READS.includes(call) || !random.getBoolean(FAULT_PROBABILITY)) return null;
    const fault = FAULT_CYCLE[faultCount % FAULT_CYCLE.length];
    if (fault === 'decline' && isRepeat) return null;
    faultCount += 1;
    return fault;
  }

  async function callWithFault(call, args, fault) {
    if (fault === 'request lost') return null;
    if (fault === 'decline') processor.failNext(call, 'decline');
    if (fault !== 'stall') return processor[call](args);
    const stalledCall = delay(random.getInteger(0, MAX_STALL_MS)).then(() => processor[call](args));
    stalledCalls.push(stalledCall);
    return stalledCall;
  }

  const site = await startSite();
  site.app.post('/:call', express.json(), async (request, response) => {
    const fault = drawFault(request.params.call, request.body.key);
    const answer = await callWithFault(request.params.call, request.body, fault);
    // A decline has no effect if a concurrent call with the same key is decided first.
    const isIgnored = fault === 'decline' && answer.status === 'approved';
    if (fault && !isIgnored) report.addCount('faults', `processor ${fault}`);
    await onDecided();
    if (fault === 'request lost' || fault === 'reply lost') response.destroy();
    else response.json(answer);
  });

  const waitForStalledCalls = () => Promise.all(stalledCalls);
  backend.onClose(() => site.close().then(waitForStalledCalls));

  return {
    url: `http://127.0.0.1:${site.port}`,
    stopFaults() {
      isFaulty = false;
      return waitForStalledCalls();
    },
  };
}
