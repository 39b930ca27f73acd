import { EVENTS } from '@maplehound/rules/events';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { isPermanentError } from '../api/errors';
import { sendClientEvent } from '../api/events';
import {
  fetchConversation,
  fetchConversations,
  fetchMessages,
  fetchUnreadMessageCount,
} from '../api/messages';
import { useRuntime } from '../context/runtime';
import { useMe } from './account';
import { useIsOnline } from './device';
import {
  CONVERSATION_LIST_KEY,
  UNREAD_COUNT_KEY,
  cacheReceipt,
  findListRow,
  getDetailKey,
  getPairId,
  getSnapshotKey,
  getThreadKey,
  saveSnapshot,
} from './messageCache';
import { refetchQueries, useApiQuery, useOutbox, usePagedQuery } from './server';

const MAX_RECEIPT_RETRIES = 3;

export function refetchUnreadCounts(queryClient) {
  refetchQueries(queryClient, CONVERSATION_LIST_KEY);
  refetchQueries(queryClient, UNREAD_COUNT_KEY);
}

export const useUnreadMessageCount = () =>
  useApiQuery(UNREAD_COUNT_KEY, fetchUnreadMessageCount).data?.count ?? 0;

export const useConversationListQuery = () => usePagedQuery(CONVERSATION_LIST_KEY, fetchConversations);

/** Returns the outbox's chat items as messages, newest first. Each has `outboxItem` and `other`, and no `sequence`. */
function useQueuedMessages() {
  const { id: senderId } = useMe();
  return useOutbox()
    .items.filter((item) => item.event === EVENTS.messageSend)
    .map((outboxItem) => ({ ...outboxItem.payload, ...outboxItem.metadata, senderId, outboxItem }))
    .reverse();
}

/** Returns the list's `query`, and its rows as `conversations`, in which a queued message is the `lastMessage`. */
export function useConversations() {
  const query = useConversationListQuery();
  const rowsByPairId = new Map(query.data?.map((row) => [getPairId(row), row]));
  for (const lastMessage of useQueuedMessages().reverse()) {
    // The server lists a conversation only after its first message is delivered.
    const { ownerId, providerId, other } = lastMessage;
    const row = rowsByPairId.get(getPairId(lastMessage)) ?? { ownerId, providerId, other };
    rowsByPairId.set(getPairId(row), { ...row, lastMessage });
  }
  const conversations = [...rowsByPairId.values()].sort(
    (a, b) => Date.parse(b.lastMessage.sentAt) - Date.parse(a.lastMessage.sentAt),
  );
  return { query, conversations };
}

/** Caches `other` as the conversation's detail, unless one exists, so that the thread can open offline. */
export function primeConversation(queryClient, { ownerId, providerId, other }) {
  const detailKey = getDetailKey({ ownerId, providerId });
  if (!queryClient.getQueryData(detailKey))
    queryClient.setQueryData(detailKey, { ownerId, providerId, other });
}

/** Until the first response, `data` may have only the participants and `other`. */
export function useConversation(participants) {
  const queryClient = useQueryClient();
  return useApiQuery(getDetailKey(participants), (http) => fetchConversation(http, participants), {
    initialData: () => findListRow(queryClient, participants),
    refetchOnMount: 'always',
  });
}

/** Returns the thread's paged `query`, and `messages`: the queued ones and then the stored ones, newest first. */
export function useThread({ ownerId, providerId }) {
  const queryClient = useQueryClient();
  const participants = { ownerId, providerId };
  const snapshot = queryClient.getQueryState(getSnapshotKey(participants));
  const query = usePagedQuery(
    getThreadKey(participants),
    (http, cursor) => fetchMessages(http, participants, cursor),
    {
      initialData: snapshot?.data,
      initialDataUpdatedAt: snapshot?.dataUpdatedAt,
      refetchOnMount: 'always',
      gcTime: 0,
    },
  );
  useEffect(() => {
    if (query.data) saveSnapshot(queryClient, { ownerId, providerId });
  }, [queryClient, ownerId, providerId, query.data, query.dataUpdatedAt]);

  // Offline, a thread with no snapshot still has its latest message in the cached list.
  const listRow = query.isPaused && findListRow(queryClient, participants);
  const storedMessages = query.data ?? (listRow ? [listRow.lastMessage] : []);
  // `message.new` can arrive before the acknowledgement that removes the outbox item.
  const queuedMessages = useQueuedMessages().filter(
    (message) =>
      getPairId(message) === getPairId(participants) && !storedMessages.some(({ id }) => id === message.id),
  );
  return { query, messages: [...queuedMessages, ...storedMessages] };
}

/** Returns `queueMessage({ body?, photoUri? })`, which resolves once the message is saved in the outbox. */
export function useQueueMessage({ ownerId, providerId, other }) {
  const { clock } = useRuntime();
  const { outbox } = useOutbox();
  return function queueMessage({ body = '', photoUri }) {
    const id = randomUUID();
    const metadata = { other, sentAt: new Date(clock.now()).toISOString() };
    const payload = { id, ownerId, providerId, body, photoId: photoUri ? id : null };
    return outbox.addItem({
      id,
      lane: getPairId(payload),
      event: EVENTS.messageSend,
      payload,
      metadata,
      photoUri,
    });
  };
}

/** Sends `message.read` for `sequence` whenever it is defined and the device is online. */
export function useReadReceipt({ ownerId, providerId }, sequence) {
  const queryClient = useQueryClient();
  const { http, socket } = useRuntime();
  const { id: userId } = useMe();
  const isOnline = useIsOnline();
  const { mutate: sendReceipt } = useMutation({
    mutationFn: (payload) => sendClientEvent({ userId, http, socket }, EVENTS.messageRead, payload),
    retry: (failureCount, error) => !isPermanentError(error) && failureCount < MAX_RECEIPT_RETRIES,
    onSuccess(receipt) {
      cacheReceipt(queryClient, receipt);
      // A connected socket receives the `message.read` relay, whose handler refetches.
      if (!socket.isConnectedAs(userId)) refetchUnreadCounts(queryClient);
    },
  });
  useEffect(() => {
    if (sequence && isOnline) sendReceipt({ ownerId, providerId, sequence });
  }, [sendReceipt, ownerId, providerId, sequence, isOnline]);
}
