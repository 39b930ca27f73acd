import { HOUR, MINUTE } from '@maplehound/rules/time';
import { findAgent } from '@maplehound/server/care/agents';
import { inTransaction } from '@maplehound/server/core/database';
import { resolveTicket } from '@maplehound/server/tickets/tickets';
import { DEMO_EMAILS } from './demoAccounts.js';

/** Gives the demo owner one resolved ticket, and one open ticket on the accepted stay. */
export async function seedTickets({ ctx, clock }, { owners: [owner] }) {
  const now = +clock.now();
  const agent = await findAgent(ctx, DEMO_EMAILS.agent);

  clock.set(now - 2 * HOUR);
  const question = await owner.ok.post('/tickets', {
    body: 'Can we meet a sitter before we book? We’d like the dogs to see the house first.',
  });
  clock.advance(14 * MINUTE);
  const answer = 'Of course! Tap Message on their profile and suggest a time. Meeting first is free.';
  await inTransaction(ctx, (tx) => resolveTicket(tx, question.id, { agentId: agent.id, answer }));

  clock.set(now - 25 * MINUTE);
  const { items: stays } = await owner.ok.get('/bookings?role=owner&view=confirmed');
  await owner.ok.post('/tickets', {
    bookingId: stays[0].id,
    body: 'Our flight home might be delayed. What should we do if we’re late for pick-up?',
  });
  clock.set(now);
}
