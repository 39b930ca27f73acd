import { EVENTS } from '@maplehound/rules/events';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  fetchApplication,
  fetchApprovalStatus,
  saveDraft,
  submitApplication,
  updateListing,
} from '../api/applications';
import { useRuntime } from '../context/runtime';
import { createSerialQueue } from '../utils/serialQueue';
import { useMe } from './account';
import { refetchQueries, useApiMutation, useApiQuery, useSocketEvent } from './server';

const draftQueues = new WeakMap();

/** Returns the account's queue for draft requests, so that a slow save is not overtaken by a newer save or a read. */
function useDraftQueue() {
  const queryClient = useQueryClient();
  if (!draftQueues.has(queryClient)) draftQueues.set(queryClient, createSerialQueue());
  return draftQueues.get(queryClient);
}

/** `data` is `{ status, reason, hasDraft, needsReview }`. It is persisted, and follows the agents' decisions. */
export function useApprovalStatus() {
  const queryClient = useQueryClient();
  useSocketEvent(EVENTS.noticeNew, ({ kind }) => {
    if (kind.startsWith('application')) refetchQueries(queryClient, ['approvalStatus']);
  });
  return useApiQuery(['approvalStatus'], fetchApprovalStatus, { refetchOnMount: 'always' });
}

/** `data` is `{ status, listing }`. It is never cached, because it has the private address and initialises forms. */
export function useApplication() {
  const runSerially = useDraftQueue();
  return useApiQuery(['application'], (http) => runSerially(() => fetchApplication(http)), { gcTime: 0 });
}

/** Returns a stable `saveDraft(values)` that can still be called while the caller unmounts. */
export function useSaveDraft() {
  const { http } = useRuntime();
  const { id: userId } = useMe();
  const runSerially = useDraftQueue();
  return useCallback(
    (values) => runSerially(() => saveDraft(http, values, userId)),
    [http, runSerially, userId],
  );
}

function updateCache(queryClient, approval) {
  queryClient.setQueryData(['approvalStatus'], approval);
  // The city, services and rates appear in the account, availability and search queries.
  refetchQueries(queryClient);
}

export const useSubmitApplication = () =>
  useApiMutation('submit your application', submitApplication, updateCache);

export const useUpdateListing = () => useApiMutation('save your changes', updateListing, updateCache);
