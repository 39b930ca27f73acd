import { MINUTE, SECOND } from '@maplehound/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { useEffect } from 'react';
import { useShowToast } from '../context/ToastHost';
import { useApiMutation } from './server';

const POLL_INTERVAL_MS = 2 * SECOND;
const POLL_TIMEOUT_MS = 5 * MINUTE;

/** Opens the processor URL that `fetchLink` returns. It has no callback, so `queryKey` is polled until it changes. */
export function useProcessorPage(actionLabel, fetchLink, queryKey) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const {
    mutate,
    isPending,
    data: poll,
  } = useApiMutation(actionLabel, async (http) => {
    const initialData = queryClient.getQueryData(queryKey);
    const { url } = await fetchLink(http);
    await openBrowserAsync(url);
    return { initialData, deadline: Date.now() + POLL_TIMEOUT_MS };
  });

  useEffect(() => {
    if (!poll) return undefined;
    const timer = setInterval(() => {
      if (queryClient.getQueryData(queryKey) !== poll.initialData || Date.now() > poll.deadline)
        clearInterval(timer);
      else queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [poll, queryClient, queryKey]);

  return {
    isOpening: isPending,
    openPage: () => mutate(undefined, { onError: (error) => showToast(error.message) }),
  };
}
