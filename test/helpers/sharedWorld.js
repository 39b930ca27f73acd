import { after, beforeEach } from 'node:test';
import { TEST_START, startTestWorld } from './world.js';

/** One world for a file of API tests. Each test makes its own people, and starts with the clock reset. */
export async function sharedWorld(options) {
  const world = await startTestWorld(options);
  beforeEach(() => world.clock.set(TEST_START));
  after(() => world.close());
  return world;
}
