import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { createStartedWalk, requestStay } from '../helpers/bookings.js';
import { createCompletedStayFixture, createStayFixture } from '../helpers/careTool.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent, addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();

const raiseEmergency = (user, booking) =>
  user.ok.post('/tickets', { priority: 'emergency', bookingId: booking.id });
const getIds = (records) => records.map(({ id }) => id);

test('a ticket is listed only for its author', async () => {
  const { owner, sitter, stay } = await createStayFixture(backend);
  const ticket = await owner.ok.post('/tickets', { bookingId: stay.id, body: 'Can we bring a crate?' });
  assert.deepEqual((await owner.ok.get('/tickets')).items, [ticket]);
  assert.deepEqual((await sitter.ok.get('/tickets')).items, []);
});

test('a normal ticket requires a message', async () => {
  const { status, body } = await (await addOwner(backend)).post('/tickets', { body: ' \n' });
  assert.deepEqual([status, body.fields], [422, { body: 'Tell us what you need help with.' }]);
});

test('a ticket cannot be tied to another user’s booking', async () => {
  const { stay } = await createStayFixture(backend);
  const stranger = await addOwner(backend);
  assert.equal((await stranger.post('/tickets', { bookingId: stay.id, body: 'Hello' })).status, 404);
  assert.deepEqual(await stranger.ok.get(`/tickets/bookings?bookingId=${stay.id}`), []);
});

async function createTickets(user, count) {
  const tickets = [];
  for (let index = 0; index < count; index += 1) {
    tickets.push(await user.ok.post('/tickets', { body: `Question ${index}` }));
    backend.clock.advance(1);
  }
  return tickets;
}

test('the rate limit refuses the 21st normal ticket, but not an emergency', async () => {
  const { owner, stay } = await createStayFixture(backend);
  await createTickets(owner, 20);
  assert.equal((await owner.post('/tickets', { body: 'One more' })).status, 429);
  assert.equal((await raiseEmergency(owner, stay)).status, 'open');
});

test('the ticket list is paged, newest first', async () => {
  const { owner, stay } = await createStayFixture(backend);
  const tickets = [...(await createTickets(owner, 20)), await raiseEmergency(owner, stay)];
  const firstPage = await owner.ok.get('/tickets');
  const secondPage = await owner.ok.get(`/tickets?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]), getIds(tickets).reverse());
});

test('the booking choices start with the booking in progress, or with the requested id', async () => {
  const { owner, walk } = await createStartedWalk(backend);
  const stay = await requestStay(owner, await addSitter(backend));
  assert.deepEqual(getIds(await owner.ok.get('/tickets/bookings')), [walk.id, stay.id]);
  assert.deepEqual(getIds(await owner.ok.get(`/tickets/bookings?bookingId=${stay.id}`)), [stay.id, walk.id]);
});

test('a booking that ended over 24 hours ago is not an emergency choice', async () => {
  const { sitter } = await createCompletedStayFixture(backend);
  backend.clock.advance(DAY + MINUTE);
  const [choice] = await sitter.ok.get('/tickets/bookings');
  assert.equal(choice.canRaiseEmergency, false);
});

test('the care tool lists a new emergency before older normal tickets', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  await createTickets(owner, 1);
  const emergency = await raiseEmergency(owner, stay);
  const { text } = await agent.get('/tickets');
  assert.ok(text.slice(0, text.indexOf('Question 0')).includes(emergency.id));
});

test('a walk’s emergency page has the address but not the access instructions', async () => {
  const { owner, agent, walk } = await createStartedWalk(backend);
  const { text } = await agent.get(`/tickets/${(await raiseEmergency(owner, walk)).id}`);
  assert.match(text, /52 Palmerston Avenue/);
  assert.doesNotMatch(text, /Lockbox/);
});

test('a stay’s emergency page has the sitter’s address only while it is open', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  const { id } = await raiseEmergency(owner, stay);
  assert.match((await agent.get(`/tickets/${id}`)).text, /18 Maple Grove Avenue/);
  await agent.post(`/tickets/${id}/resolve`, { answer: 'All is well.' });
  const { text } = await agent.get(`/tickets/${id}`);
  assert.match(text, /Resolved by Robin Lee/);
  assert.doesNotMatch(text, /18 Maple Grove Avenue/);
});

test('resolving a ticket e-mails the answer to its author', async () => {
  const [owner, agent] = [await addOwner(backend), await addCareAgent(backend)];
  const [{ id }] = await createTickets(owner, 1);
  await agent.post(`/tickets/${id}/resolve`, { answer: 'Yes, bring the crate.' });
  await backend.sweep();
  assert.match(backend.mail.getMessages(owner.email)[0].text, /Yes, bring the crate\./);
});

test('of two agents resolving one ticket, the second is told who was first', async () => {
  const owner = await addOwner(backend);
  const agents = [await addCareAgent(backend, 'Robin Lee'), await addCareAgent(backend, 'Kim Roy')];
  const [{ id }] = await createTickets(owner, 1);
  const responses = await Promise.all(
    agents.map((agent) => agent.post(`/tickets/${id}/resolve`, { answer: agent.name })),
  );
  const [{ answer: firstAgentName }] = (await owner.ok.get('/tickets')).items;

  assert.deepEqual(responses.map(({ status }) => status).sort(), [303, 409]);
  assert.ok(responses.some(({ text }) => text.includes(`${firstAgentName} resolved this ticket first`)));
});
