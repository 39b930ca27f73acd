import { ACCESS_INDEX_KEY, getAccessEntryKey } from '../config/storageKeys';
import { createSerialQueue } from '../utils/serialQueue';

/**
 * Caches addresses and door codes in the secure store, so that an offline walker can get in. The secure store
 * cannot list its keys, so an index maps each `bookingId` to its expiry in epoch milliseconds.
 */
export function createAccessCache({ secureStore, clock }) {
  const runSerially = createSerialQueue();
  const readJson = async (key) => JSON.parse(await secureStore.getItem(key));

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

  return {
    saveEntry,
    findEntry,
    shortenExpiry,
    removeEntry: (bookingId) => shortenExpiry(bookingId, 0),
    removeExpired: () => runSerially(() => updateIndex()),
    listBookingIds: async () => Object.keys(await runSerially(() => updateIndex())),
    clear: () => runSerially(() => updateIndex(() => ({}))),
  };
}
