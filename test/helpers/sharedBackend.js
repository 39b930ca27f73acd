import { after, beforeEach } from 'node:test';
import { TEST_START, startTestBackend } from './testBackend.js';

/** One backend for a file of API tests. Each test makes its own people, and starts with the clock reset. */
export async function startSharedBackend(options) {
  const backend = await startTestBackend(options);
  beforeEach(() => backend.clock.set(TEST_START));
  after(() => backend.close());
  return backend;
}
