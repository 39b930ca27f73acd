import { EVENTS } from '@maplehound/rules/events';
import { MAX_BATCH_ITEMS } from '@maplehound/rules/limits';
import { SECOND } from '@maplehound/rules/time';
import { randomUUID } from 'expo-crypto';
import { isPermanentError } from '../api/errors';
import { getOutboxKeyPrefix } from '../config/storageKeys';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStatefulQueue } from '../utils/serialQueue';
import { createEmitter, createStore } from '../utils/store';

const MAX_BACKOFF_MS = 30 * SECOND;

/** Returns the next items to send in `lane`: one item, or consecutive points of one walk. */
function getNextBatch(items, lane) {
  const pendingItems = items.filter((item) => !item.failure);
  const queue = pendingItems.filter((item) => item.lane === lane).slice(0, MAX_BATCH_ITEMS);
  const [first] = queue;
  if (!first || pendingItems.some((item) => item.id === first.dependsOnId)) return [];
  if (first.event !== EVENTS.walkPoint) return [first];
  const endIndex = queue.findIndex(
    (item) => item.event !== first.event || item.payload.bookingId !== first.payload.bookingId,
  );
  return endIndex === -1 ? queue : queue.slice(0, endIndex);
}

const toIdSet = (batch) => new Set(batch.map((item) => item.id));

/**
 * The persistent send queue of `userId`, for chat and walk items. An item is written before it is sent, and
 * deleted on acknowledgement. Items with the same `lane` are sent in order, and lanes are independent.
 */
export function createOutbox({ userId, storage, photoStore, sendBatch }) {
  const keyPrefix = getOutboxKeyPrefix(userId);
  const items = createStore([]);
  const deliveryEmitter = createEmitter();
  const runSerially = createStatefulQueue(loadItems);
  const activeDrains = new Map();
  let retryCount = 0;
  let retryTimer;

  async function loadItems() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const storedItems = (await storage.multiGet(keys)).map(([, json]) => parseStoredJson(json));
    items.set(storedItems.filter(Boolean).sort((a, b) => a.sequence - b.sequence));
  }

  const writeItem = (item) => storage.setItem(keyPrefix + item.id, JSON.stringify(item));

  const removeItems = (batch) =>
    runSerially(async () => {
      const ids = toIdSet(batch);
      items.set(items.get().filter((item) => !ids.has(item.id)));
      await storage.multiRemove(batch.map((item) => keyPrefix + item.id));
      await Promise.all(batch.filter((item) => item.hasPhoto).map((item) => photoStore.removePhoto(item.id)));
    });

  const setFailure = (batch, failure) =>
    runSerially(async () => {
      const ids = toIdSet(batch);
      items.set(items.get().map((item) => (ids.has(item.id) ? { ...item, failure } : item)));
      await Promise.all(
        items
          .get()
          .filter((item) => ids.has(item.id))
          .map(writeItem),
      );
    });

  function scheduleRetry() {
    const backoffMs = Math.min(MAX_BACKOFF_MS, SECOND * 2 ** retryCount);
    const jitterFactor = 0.5 + Math.random() / 2;
    retryCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(startDrains, backoffMs * jitterFactor);
  }

  /** Resolves to whether the lane can continue with its next batch. */
  async function deliverBatch(batch) {
    try {
      const response = await sendBatch(batch);
      retryCount = 0;
      deliveryEmitter.emit(batch[0], response);
      await removeItems(batch);
      return true;
    } catch (error) {
      // After a 401 the lane stays paused until this user signs in again.
      if (error.status === 401) return false;
      if (!isPermanentError(error)) {
        scheduleRetry();
        return false;
      }
      await setFailure(batch, error.message);
      return true;
    }
  }

  async function drainLane(lane) {
    let batch = getNextBatch(items.get(), lane);
    while (batch.length > 0 && (await deliverBatch(batch))) {
      // Another lane may have been blocked on this batch through `dependsOnId`.
      startDrains();
      batch = getNextBatch(items.get(), lane);
    }
    activeDrains.delete(lane);
  }

  function startDrains() {
    for (const lane of new Set(items.get().map((item) => item.lane))) {
      if (!activeDrains.has(lane) && getNextBatch(items.get(), lane).length > 0)
        activeDrains.set(lane, drainLane(lane));
    }
  }

  /** Sends pending items. Resolves once `lane`, or every lane if omitted, is empty or paused. */
  async function flush(lane) {
    await runSerially(startDrains);
    await (lane ? activeDrains.get(lane) : Promise.all(activeDrains.values()));
  }

  /**
   * The photo at `photoUri` is uploaded with `id` as its id. `dependsOnId` is an item that must be sent first.
   * `metadata` is stored with the item, and is not sent.
   */
  const addItem = ({ id = randomUUID(), lane, event, payload, photoUri, dependsOnId, metadata }) =>
    runSerially(async () => {
      if (photoUri) await photoStore.savePhoto(id, photoUri);
      const sequence = (items.get().at(-1)?.sequence ?? 0) + 1;
      const item = { id, sequence, lane, event, payload, dependsOnId, metadata, hasPhoto: Boolean(photoUri) };
      try {
        await writeItem(item);
      } catch (error) {
        if (photoUri) await photoStore.removePhoto(id);
        throw error;
      }
      items.set([...items.get(), item]);
      startDrains();
    });

  async function retryItems(failedItems) {
    await setFailure(failedItems, undefined);
    startDrains();
  }

  async function clearItems() {
    await runSerially(() => clearTimeout(retryTimer));
    await removeItems(items.get());
  }

  return {
    items,
    addItem,
    retryItems,
    removeItems,
    flush,
    clearItems,
    onDelivered: deliveryEmitter.subscribe,
  };
}
