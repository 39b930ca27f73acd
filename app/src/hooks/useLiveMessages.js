import { EVENTS } from '@maplehound/rules/events';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../context/runtime';
import { useMe } from './account';
import {
  CONVERSATION_DETAILS_KEY,
  CONVERSATION_LIST_KEY,
  cacheMessage,
  cacheReceipt,
  findListRow,
} from './messageCache';
import { refetchUnreadCounts, useConversationListQuery } from './messages';
import { refetchNotices } from './notices';
import { refetchQueries, useSocketEvent } from './server';

function handleMessage(queryClient, userId, message) {
  cacheMessage(queryClient, message);
  if (message.senderId !== userId) refetchUnreadCounts(queryClient);
  else if (!findListRow(queryClient, message)) refetchQueries(queryClient, CONVERSATION_LIST_KEY);
}

/** Applies chat events and outbox acknowledgements to the query cache. */
export function useLiveMessages() {
  const queryClient = useQueryClient();
  const { getOutbox } = useRuntime();
  const { id: userId } = useMe();
  // Prefetched, so that the list shows offline even if the Messages tab was never opened.
  useConversationListQuery();

  useEffect(
    () =>
      getOutbox(userId).onDelivered((item, response) => {
        if (item.event === EVENTS.messageSend) handleMessage(queryClient, userId, response);
      }),
    [getOutbox, queryClient, userId],
  );
  useSocketEvent(EVENTS.messageNew, (message) => handleMessage(queryClient, userId, message));
  useSocketEvent(EVENTS.messageRead, (receipt) => {
    cacheReceipt(queryClient, receipt);
    if (receipt.readerId !== userId) return;
    refetchUnreadCounts(queryClient);
    // Reading a conversation also marks its reminder notice read.
    refetchNotices(queryClient);
  });
  // An accepted booking changes `hasConfirmedBooking`.
  useSocketEvent(EVENTS.bookingStatus, () => refetchQueries(queryClient, CONVERSATION_DETAILS_KEY));
}
