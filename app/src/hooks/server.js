// react-query and socket wrappers that the resource hooks are built on.
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { createOfflineError } from '../api/errors';
import { useRuntime } from '../context/runtime';
import { useStore } from './useStore';

export function useApiQuery(queryKey, fetchData, options) {
  const { http } = useRuntime();
  return useQuery({ queryKey, queryFn: () => fetchData(http), ...options });
}

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** For routes that respond with `{ items, nextCursor }`. `data` is the items of all loaded pages. */
export function usePagedQuery(queryKey, fetchPage, options) {
  const { http } = useRuntime();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(http, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/**
 * A mutation that calls `sendRequest(http, input)`. Offline it rejects at once with "Connect to {actionLabel}",
 * and is never queued. On success it calls `updateCache(queryClient, response, input)`.
 */
export function useApiMutation(actionLabel, sendRequest, updateCache) {
  const { http, connection } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input) {
      if (!connection.isOnline.get() && !(await connection.checkOnline()))
        throw createOfflineError(actionLabel);
      return sendRequest(http, input);
    },
    onSuccess(response, input) {
      updateCache?.(queryClient, response, input);
    },
  });
}

/** Refetches the queries under `queryKey`. In-flight fetches are cancelled first, because they may be stale. */
export async function refetchQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Applies `update` to cached data now, and again after an in-flight fetch. `update` must be idempotent. */
export function patchQuery(queryClient, queryKey, update) {
  const applyUpdate = () => queryClient.setQueryData(queryKey, (data) => data && update(data));
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') query.promise.then(applyUpdate, () => {});
  applyUpdate();
}

/** Subscribes `listener` to the socket event `eventName` while the caller is mounted. */
export function useSocketEvent(eventName, listener) {
  const { socket } = useRuntime();
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(() => socket.on(eventName, (payload) => listenerRef.current(payload)), [socket, eventName]);
}

/** Returns the signed-in user's `outbox` and its current `items`. */
export function useOutbox() {
  const { session, getOutbox } = useRuntime();
  const outbox = getOutbox(session.state.get().userId);
  return { outbox, items: useStore(outbox.items) };
}
