import { HOUR } from '@maplehound/rules/time';
import { createAcceptedStay } from './bookings.js';
import { addCareAgent, addOwner, addSitter } from './users.js';

/** Loads the booking's page, and posts its form whose path ends in `formName`. Throws if there is no such form. */
export async function submitBookingForm(agent, booking, formName, fields) {
  const { text } = await agent.get(`/bookings/${booking.id}`);
  const path = new RegExp(`action="/care(/bookings/[^"]+/${formName})"`).exec(text)?.[1];
  if (!path) throw new Error(`The page of booking ${booking.id} has no "${formName}" form.`);
  const [, lastActionId] = /name="lastActionId" value="(\d+)"/.exec(text);
  return agent.post(path, { reason: 'Agreed by phone', lastActionId, ...fields });
}

/** An accepted stay with a subtotal of 15000 cents and a total of 18645, and an agent. */
export async function createStayFixture(backend, ownerOptions) {
  const [owner, sitter, agent] = await Promise.all([
    addOwner(backend, ownerOptions),
    addSitter(backend),
    addCareAgent(backend),
  ]);
  return { owner, sitter, agent, stay: await createAcceptedStay(owner, sitter) };
}

/** Like `createStayFixture`, then moves the clock to the stay's end. `bank` is a key of TEST_BANKS. */
export async function createCompletedStayFixture(backend, bank = 'open') {
  const fixture = await createStayFixture(backend);
  await backend.processor.addBank(fixture.sitter.id, bank);
  await backend.sweepAt(fixture.stay.end);
  return { ...fixture, payoutDueAt: Date.parse(fixture.stay.end) + 48 * HOUR };
}
