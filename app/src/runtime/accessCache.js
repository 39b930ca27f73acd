import { ACCESS_INDEX_KEY, getAccessEntryKey } from '../config/storageKeys';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createSerialQueue } from '../utils/serialQueue';

/**
 * Caches addresses and door codes in the secure store, so that an offline walker can get in. The secure store
 * cannot list its keys, so an index maps each `bookingId` to its expiry in epoch milliseconds.
 */
export function createAccessCache({ secureStore, clock }) {
  const runSerially = createSerialQueue();
  const pendingSyncs = new Set();
  const readJson = async (key) => parseStoredJson(await secureStore.getItem(key));

  /** Applies `transform` to the index, deletes the entries that have expired, and returns the new index. */
  async function updateIndex(transform = (index) => index) {
    await clock.ready;
    const previousIndex = (await readJson(ACCESS_INDEX_KEY)) ?? {};
    const index = Object.fromEntries(
      Object.entries(transform(previousIndex)).filter(([, expiresAt]) => expiresAt > clock.now()),
    );
    for (const bookingId of Object.keys(previousIndex)) {
      if (!index[bookingId]) await secureStore.removeItem(getAccessEntryKey(bookingId));
    }
    if (JSON.stringify(index) !== JSON.stringify(previousIndex))
      await secureStore.setItem(ACCESS_INDEX_KEY, JSON.stringify(index));
    return index;
  }

  const shortenExpiry = (bookingId, expiresAt) =>
    runSerially(() =>
      updateIndex((index) => ({ ...index, [bookingId]: Math.min(index[bookingId] ?? 0, expiresAt) })),
    );

  const saveEntry = (bookingId, { keepUntil, ...access }) =>
    runSerially(async () => {
      const index = await updateIndex((previousIndex) => ({ ...previousIndex, [bookingId]: keepUntil }));
      if (index[bookingId]) await secureStore.setItem(getAccessEntryKey(bookingId), JSON.stringify(access));
    });

  const findEntry = (bookingId) =>
    runSerially(async () => {
      const keepUntil = (await updateIndex())[bookingId];
      const access = keepUntil && (await readJson(getAccessEntryKey(bookingId)));
      return access ? { ...access, keepUntil } : null;
    });

  function removeEntry(bookingId) {
    for (const sync of pendingSyncs) if (sync.bookingId === bookingId) pendingSyncs.delete(sync);
    return shortenExpiry(bookingId, 0);
  }

  /**
   * Resolves to the result of `fetchAccess()`, and updates the entry to match. The result is not saved if the
   * entry was removed while the request was in flight.
   */
  async function syncEntry(bookingId, fetchAccess, { shouldCache }) {
    const sync = { bookingId };
    if (shouldCache) pendingSyncs.add(sync);
    try {
      const access = await fetchAccess();
      if (!access.visible) await removeEntry(bookingId);
      else if (pendingSyncs.has(sync)) await saveEntry(bookingId, access);
      return access;
    } finally {
      pendingSyncs.delete(sync);
    }
  }

  const removeExpired = () => runSerially(() => updateIndex());

  /** Resolves to the ids of the bookings that are cached, or that will be when their request completes. */
  async function listBookingIds() {
    const cachedIds = Object.keys(await removeExpired());
    return [...cachedIds, ...Array.from(pendingSyncs, (sync) => sync.bookingId)];
  }

  function clearEntries() {
    pendingSyncs.clear();
    return runSerially(() => updateIndex(() => ({})));
  }

  return { syncEntry, findEntry, shortenExpiry, removeExpired, listBookingIds, clearEntries };
}
