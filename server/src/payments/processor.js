// The card processor's interface. docs/processor.md describes each call, and test/processorContract.js
// is the test that an adapter must pass.
import { pathToFileURL } from 'node:url';
import { SECOND } from '@maplehound/rules/time';
import { unavailable } from '../core/errors.js';

const CALLS = [
  'hold',
  'capture',
  'release',
  'refund',
  'payout',
  'cardSetupLink',
  'listCards',
  'removeCard',
  'bankSetupLink',
  'findBankAccount',
];
export const PROCESSOR_TIMEOUT_MS = 8 * SECOND;

/** Loads the adapter at a path, or by package name. Its default export makes the processor. */
export async function loadProcessor(moduleName, env) {
  if (!moduleName) return null;
  const isPath = /^[./]|\.[cm]?js$/.test(moduleName);
  const { default: createProcessor } = await import(isPath ? pathToFileURL(moduleName) : moduleName);
  const processor = await createProcessor(env);
  const missing = CALLS.filter((call) => typeof processor[call] !== 'function');
  if (missing.length > 0) throw new Error(`PAYMENT_PROCESSOR lacks ${missing.join(', ')}.`);
  return processor;
}

export function requireProcessor(ctx) {
  if (!ctx.processor)
    throw unavailable(
      'payments_unavailable',
      'Payments aren’t set up on this server yet, so nothing was charged.',
    );
}

/** Calls the processor, never inside a transaction. Silence or an error means that the outcome is unknown. */
export async function askProcessor(ctx, call, args) {
  requireProcessor(ctx);
  if (ctx.db.isTransaction) throw new Error('The processor must not be called inside a transaction.');
  let timer;
  const silence = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new Error('The processor did not answer in time.')),
      PROCESSOR_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([ctx.processor[call](args), silence]);
  } catch (error) {
    ctx.log.warn({ err: error, call }, 'The processor gave no answer');
    throw unavailable('processor_silent', 'Our payment service isn’t answering. Try again in a moment.');
  } finally {
    clearTimeout(timer);
  }
}
