import { EVENTS } from '@maplehound/rules/events';
import { USER } from '../standIns/accounts';

const FAILED_ATTEMPT_COUNT = 50;

/** Adds a message to the outbox of a rendered app. It stays queued, because each attempt gets a 503. */
export async function queueUnsentMessage({ api, runtime }) {
  for (let index = 0; index < FAILED_ATTEMPT_COUNT; index += 1)
    api.failNext(`POST /events/${EVENTS.messageSend}`, 503);
  const item = { id: 'message-1', lane: 'chat', event: EVENTS.messageSend, payload: { body: 'Hello' } };
  await runtime.getOutbox(USER.id).addItem(item);
}
