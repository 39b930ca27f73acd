import { createAcceptedStay } from './bookings.js';
import { addOwner, addSitter } from './users.js';

/** Creates the default stay, which earns $150, and sweeps at its end. `bank` is a key of TEST_BANKS. */
export async function createCompletedStay(backend, { bank } = {}) {
  const owner = await addOwner(backend);
  const sitter = await addSitter(backend);
  if (bank) await backend.processor.addBank(sitter.id, bank);
  const stay = await createAcceptedStay(owner, sitter);
  await backend.sweepAt(stay.end);
  return { owner, sitter, stay };
}
