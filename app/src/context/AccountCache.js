import { DAY, SECOND } from '@maplehound/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { isPermanentError } from '../api/errors';
import { getQueryCacheKey } from '../config/storageKeys';
import { useRuntime } from './runtime';

/** Allowlist of `queryKey[0]` values that are persisted. Addresses, door codes and routes are excluded. */
const PERSISTED_QUERY_ROOTS = [
  'me',
  'config',
  'cities',
  'dogs',
  'search',
  'sitters',
  'bookings',
  'availability',
  'walkHours',
  'payouts',
  'approvalStatus',
  'conversations',
  'notices',
  'tickets',
];
const CACHE_MAX_AGE_MS = 14 * DAY;
const MAX_QUERY_RETRIES = 2;

// The default predicate drops a query whose last refetch failed, which is every query when offline.
const shouldDehydrateQuery = ({ queryKey, state }) =>
  PERSISTED_QUERY_ROOTS.includes(queryKey[0]) && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;

function createCache({ services: { storage }, session }, userId) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * SECOND,
        gcTime: CACHE_MAX_AGE_MS,
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => !isPermanentError(error) && failureCount < MAX_QUERY_RETRIES,
      },
      // With the default networkMode, an offline mutation is paused and then sent on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    key: getQueryCacheKey(userId),
    throttleTime: 500,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      async setItem(key, value) {
        // A throttled write that fires after sign-out must not recreate the cache.
        if (userId && session.state.get().userId === userId) await storage.setItem(key, value);
      },
    },
  });
  return {
    client,
    persistOptions: { persister, maxAge: CACHE_MAX_AGE_MS, dehydrateOptions: { shouldDehydrateQuery } },
  };
}

/** Provides the query cache for `userId`, persisted for offline use. */
export function AccountCache({ userId, children }) {
  const runtime = useRuntime();
  const [cache] = useState(() => createCache(runtime, userId));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
