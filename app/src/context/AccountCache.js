import { SECOND } from '@maplehound/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { isPermanentError } from '../api/errors';
import { getQueryCacheKey } from '../config/storageKeys';
import { useRuntime } from './runtime';
import { CACHE_MAX_AGE_MS, serializeCache, shouldDehydrateQuery } from './serializeCache';

const MAX_QUERY_RETRIES = 2;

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
    serialize: serializeCache,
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

/** Provides the query cache for `userId`, persisted for offline use. An unreadable cache is discarded. */
export function AccountCache({ userId, children }) {
  const runtime = useRuntime();
  const [cache] = useState(() => createCache(runtime, userId));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
