import { stampAt } from '@maplehound/rules/time';
import { useState } from 'react';
import {
  fetchCities,
  fetchConfig,
  fetchMe,
  requestSignInCode,
  updateMe,
  verifySignInCode,
} from '../api/account';
import { useRuntime } from '../context/runtime';
import { createSerialQueue } from '../utils/serialQueue';
import { useNow } from './device';
import { useApiMutation, useApiQuery } from './server';

export const useMeQuery = () => useApiQuery(['me'], fetchMe);
/** Returns the signed-in account. It is always defined, because SignedIn mounts screens only after it loads. */
export const useMe = () => useApiQuery(['me'], fetchMe, { refetchOnMount: false }).data;
export const useConfig = () => useApiQuery(['config'], fetchConfig).data;
export const useCities = () => useApiQuery(['cities'], fetchCities);

/** Returns the CityConfig of `cityName` plus `now`, its current local stamp. Undefined while loading. */
export function useCity(cityName) {
  const now = useNow();
  const city = useCities().data?.find((candidate) => candidate.city === cityName);
  return city && { ...city, now: stampAt(now, city.utcOffsetMinutes) };
}

/** Overlapping updates are sent one at a time, so that the last one is what the server keeps. */
export function useUpdateMe() {
  const [runSerially] = useState(createSerialQueue);
  return useApiMutation(
    'save your changes',
    (http, changes) => runSerially(() => updateMe(http, changes)),
    (queryClient, me) => queryClient.setQueryData(['me'], me),
  );
}

export const useDeleteMe = () => useApiMutation('delete your account', useRuntime().deleteAccount);

export const useRequestSignInCode = () => useApiMutation('sign in', requestSignInCode);

export function useVerifySignInCode() {
  const { session } = useRuntime();
  return useApiMutation('sign in', async (http, input) =>
    session.saveTokens(await verifySignInCode(http, input)),
  );
}
