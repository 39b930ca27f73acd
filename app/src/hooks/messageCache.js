// Query keys and cache updates for chat. Keys under 'conversations' are persisted. An open thread can grow
// without bound, so it is under 'threads', and only a snapshot of its latest page is persisted.
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { patchQuery } from './server';

const MAX_SNAPSHOT_COUNT = 20;
const SNAPSHOTS_KEY = ['conversations', 'snapshot'];

/** Returns a string that identifies the conversation of a message, a receipt or a list row. */
export const getPairId = ({ ownerId, providerId }) => `${ownerId}/${providerId}`;

export const CONVERSATION_LIST_KEY = ['conversations', 'list'];
export const UNREAD_COUNT_KEY = ['conversations', 'unreadCount'];
export const CONVERSATION_DETAILS_KEY = ['conversations', 'detail'];
export const getDetailKey = (participants) => [...CONVERSATION_DETAILS_KEY, getPairId(participants)];
export const getDraftKey = (participants) => ['conversations', 'draft', getPairId(participants)];
export const getSnapshotKey = (participants) => [...SNAPSHOTS_KEY, getPairId(participants)];
export const getThreadKey = (participants) => ['threads', getPairId(participants)];

const getItems = (data) => data.pages.flatMap((page) => page.items);

const mapItems = (data, mapItem) => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
});

function toSnapshot({ pages: [firstPage] }) {
  const items = firstPage.items.slice(0, PAGE_SIZE);
  const nextCursor = firstPage.items.length > PAGE_SIZE ? items.at(-1).sequence : firstPage.nextCursor;
  return { pages: [{ items, nextCursor }], pageParams: [null] };
}

/** Copies the latest page of an open thread to its snapshot, and evicts the least recently updated snapshots. */
export function saveSnapshot(queryClient, participants) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(getThreadKey(participants));
  queryClient.setQueryData(getSnapshotKey(participants), toSnapshot(data), { updatedAt: dataUpdatedAt });
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: SNAPSHOTS_KEY })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAX_SNAPSHOT_COUNT)
    .forEach((query) => queryCache.remove(query));
}

function patchThread(queryClient, participants, update) {
  patchQuery(queryClient, getThreadKey(participants), update);
  patchQuery(queryClient, getSnapshotKey(participants), (snapshot) => toSnapshot(update(snapshot)));
}

function insertMessage(thread, message) {
  const [firstPage, ...olderPages] = thread.pages;
  const belongsToOlderPage = firstPage.nextCursor !== null && message.sequence < firstPage.nextCursor;
  if (belongsToOlderPage || firstPage.items.some(({ id }) => id === message.id)) return thread;
  const items = [message, ...firstPage.items].sort((a, b) => b.sequence - a.sequence);
  return { ...thread, pages: [{ ...firstPage, items }, ...olderPages] };
}

/** Adds a stored message to its thread and to its list row's preview. It is idempotent. */
export function cacheMessage(queryClient, message) {
  patchThread(queryClient, message, (thread) => insertMessage(thread, message));
  patchQuery(queryClient, CONVERSATION_LIST_KEY, (list) =>
    mapItems(list, (row) =>
      getPairId(row) === getPairId(message) && row.lastMessage.sequence < message.sequence
        ? { ...row, lastMessage: message }
        : row,
    ),
  );
}

export function cacheReceipt(queryClient, receipt) {
  const isNewlyRead = (message) =>
    !message.readAt && message.senderId !== receipt.readerId && message.sequence <= receipt.sequence;
  patchThread(queryClient, receipt, (thread) =>
    mapItems(thread, (message) => (isNewlyRead(message) ? { ...message, readAt: receipt.readAt } : message)),
  );
}

/** Returns the cached list row of `participants`, or undefined. */
export function findListRow(queryClient, participants) {
  const list = queryClient.getQueryData(CONVERSATION_LIST_KEY);
  return list && getItems(list).find((row) => getPairId(row) === getPairId(participants));
}
