import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { getDraftKey } from './messageCache';

/** Returns `[draft, saveDraft]`. The account's query cache stores the text, so it survives a restart. */
export function useDraft({ ownerId, providerId }) {
  const queryClient = useQueryClient();
  const readDraft = useCallback(
    () => queryClient.getQueryData(getDraftKey({ ownerId, providerId })) ?? '',
    [queryClient, ownerId, providerId],
  );
  // A query notifies asynchronously, which would move the cursor of a controlled input.
  const [draft, setDraft] = useState(readDraft);
  // A second screen for the same conversation may have changed it.
  useFocusEffect(useCallback(() => setDraft(readDraft()), [readDraft]));

  function saveDraft(text) {
    setDraft(text);
    queryClient.setQueryData(getDraftKey({ ownerId, providerId }), text);
  }
  return [draft, saveDraft];
}
