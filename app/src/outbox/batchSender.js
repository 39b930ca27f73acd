import { EVENTS } from '@maplehound/rules/events';
import { AppState } from 'react-native';
import { ApiError } from '../api/errors';
import { uploadPhoto } from '../api/photos';

function mergePayloads(batch) {
  const [{ event, payload }] = batch;
  if (event !== EVENTS.walkPoint) return payload;
  return { ...payload, points: batch.flatMap((item) => item.payload.points) };
}

/** Returns `sendBatch(batch)`, which sends outbox items with the credentials of `userId` only. */
export function createBatchSender({ userId, http, socket, photoStore }) {
  async function uploadQueuedPhoto(id) {
    const uri = await photoStore.getUri(id);
    if (!uri) throw new ApiError(410, { message: 'That photo is no longer on this device.' });
    await uploadPhoto(http, uri, { id, asUserId: userId });
  }

  return async function sendBatch(batch) {
    const [{ id, event, hasPhoto }] = batch;
    if (hasPhoto) await uploadQueuedPhoto(id);
    const payload = mergePayloads(batch);

    // In the background Android pauses JavaScript timers, so a socket acknowledgement would never time out.
    if (AppState.currentState === 'active' && socket.isConnectedAs(userId))
      return socket.sendEvent(event, payload);
    return http.post(`/events/${event}`, payload, { asUserId: userId });
  };
}
