import { EVENTS } from '@maplehound/rules/events';
import { ApiError } from '../api/errors';
import { sendClientEvent } from '../api/events';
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
    return sendClientEvent({ userId, http, socket }, event, mergePayloads(batch));
  };
}
