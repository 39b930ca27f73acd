// The steps of a scenario. Each records what the server acknowledged, for the audit.
import { randomUUID } from 'node:crypto';
import { EVENTS } from '@maplehound/rules/events';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { buildChat } from '../helpers/messages.js';
import { postAsAgent, postAsUser } from './clients.js';
import { sendStream } from './liveClients.js';

const MESSAGES_PER_TURN = 2;
const WALK_ENTRY_KINDS = ['pee', 'poo', 'pee'];
const POINTS_PER_BATCH = 3;

/** `outcomes` maps each expected HTTP status to the booking status that it acknowledges, or to null. */
function recordResponse(run, bookingId, { status }, outcomes) {
  if (!(status in outcomes)) run.report.addViolation('unexpected status', `${bookingId}: ${status}`);
  if (outcomes[status]) run.acknowledgedMoves.push({ bookingId, status: outcomes[status] });
}

/** Resolves to true if the hold was placed. */
export async function placeRequest(run, owner, path, body) {
  const response = await postAsUser(run, owner, path, body);
  recordResponse(run, body.id, response, { 201: 'requested', 402: 'failed' });
  return response.status === 201;
}

const createMoveAction = (action, status) => async (run, user, bookingId) => {
  const response = await postAsUser(run, user, `/bookings/${bookingId}/${action}`);
  recordResponse(run, bookingId, response, { 200: status, 409: null });
};

export const acceptStay = createMoveAction('accept', 'capturing');
export const declineStay = createMoveAction('decline', 'declined');
export const cancelBooking = createMoveAction('cancel', 'cancelled');

export async function assignWalker(run, walker, bookingId) {
  const response = await postAsAgent(run, `/walks/${bookingId}/assign`, { walkerId: walker.id });
  recordResponse(run, bookingId, response, { 303: 'capturing', 409: null });
}

/** The owner sends messages, and then the provider replies. */
export async function exchangeMessages(run, owner, provider) {
  const chat = buildChat(owner, provider);

  function sendTurn(sender, recipient) {
    const messages = Array.from({ length: MESSAGES_PER_TURN }, () => chat.buildMessage(randomUUID()));
    const getSenderBodies = (items) =>
      items.filter((message) => message.senderId === sender.id).map((message) => message.body);
    return sendStream(run, {
      sender,
      recipient,
      events: messages.map((payload) => ({ name: EVENTS.messageSend, payload, keys: [payload.body] })),
      getLiveKeys: { [EVENTS.messageNew]: (message) => getSenderBodies([message]) },
      fetchKeys: async (api) => getSenderBodies((await api.get(`${chat.apiPath}/messages`)).items).reverse(),
    });
  }

  await sendTurn(owner, provider);
  await sendTurn(provider, owner);
}

const getTimes = (items) => items.map((item) => item.at);

/** A batch of points and an entry for each minute. An item's key is its time, which is unique in the walk. */
function buildWalkEvents(bookingId, startedAt) {
  return WALK_ENTRY_KINDS.flatMap((kind, minuteIndex) => {
    const minuteStart = startedAt + minuteIndex * MINUTE;
    const points = Array.from({ length: POINTS_PER_BATCH }, (_, pointIndex) => ({
      at: minuteStart + pointIndex * 15 * SECOND,
      lat: 43.65 + (minuteIndex * POINTS_PER_BATCH + pointIndex) / 5000,
      lng: -79.38,
    }));
    const entry = { id: randomUUID(), bookingId, kind, at: minuteStart + 50 * SECOND };
    return [
      { name: EVENTS.walkPoint, payload: { bookingId, points }, keys: getTimes(points) },
      { name: EVENTS.walkEvent, payload: entry, keys: [entry.at] },
    ];
  });
}

/** Starts, records and ends a matched walk. Its items are backdated, so the server stores their times as sent. */
export async function recordWalk(run, { owner, walker, bookingId }) {
  const endedAt = +run.backend.clock.now();
  const startedAt = endedAt - WALK_ENTRY_KINDS.length * MINUTE;

  async function sendMove(kind, at, status) {
    const event = { id: randomUUID(), bookingId, kind, at };
    const response = await postAsUser(run, walker, `/events/${EVENTS.walkEvent}`, event);
    recordResponse(run, bookingId, response, { 200: status });
  }

  await sendMove('start', startedAt, 'in_progress');
  await sendStream(run, {
    sender: walker,
    recipient: owner,
    events: buildWalkEvents(bookingId, startedAt),
    getLiveKeys: {
      [EVENTS.walkPoint]: ({ points }) => getTimes(points),
      [EVENTS.walkEvent]: ({ at }) => [at],
    },
    async fetchKeys(api) {
      const { points, events } = await api.get(`/walks/${bookingId}`);
      const entries = events.filter(({ kind }) => WALK_ENTRY_KINDS.includes(kind));
      return getTimes([...points, ...entries]).sort((first, second) => first - second);
    },
  });
  await sendMove('end', endedAt, 'completed');
}
