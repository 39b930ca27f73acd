import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSaveDraft } from '../../hooks/applications';
import { useIsOnline } from '../../hooks/device';
import { patchQuery } from '../../hooks/server';

const DEBOUNCE_MS = 1000;
// The key's root is persisted, so the backup survives a relaunch and is erased at sign-out.
const BACKUP_KEY = ['approvalStatus', 'draftBackup'];

const omitConsent = ({ idConsent, backgroundConsent, ...values }) => values;
const omitPrivateFields = ({ address, position, ...values }) => values;

/** Returns the values that had not reached the server when the wizard last closed, or undefined. */
export const useDraftBackup = () => useQueryClient().getQueryData(BACKUP_KEY);

/**
 * Saves `form` as the draft after each pause in editing, on reconnect, on backgrounding and on unmount. Returns
 * `saveStatus` ('idle', 'saving', 'saved' or 'failed'), and `discardUnsaved()` to call after submitting.
 */
export function useDraftAutosave({ watch, getValues }) {
  const queryClient = useQueryClient();
  const saveDraft = useSaveDraft();
  const isOnline = useIsOnline();
  const unsavedValues = useRef(useDraftBackup() ? omitConsent(getValues()) : null);
  const [saveStatus, setSaveStatus] = useState('idle');

  const discardUnsaved = useCallback(() => {
    unsavedValues.current = null;
    queryClient.removeQueries({ queryKey: BACKUP_KEY });
  }, [queryClient]);

  const flushDraft = useCallback(async () => {
    const values = unsavedValues.current;
    if (!values) return;
    const result = await saveDraft(values).then(
      () => 'saved',
      () => 'failed',
    );
    if (values !== unsavedValues.current) return;
    setSaveStatus(result);
    if (result === 'failed') return;
    discardUnsaved();
    patchQuery(queryClient, ['approvalStatus'], (approval) => ({ ...approval, hasDraft: true }));
  }, [queryClient, saveDraft, discardUnsaved]);

  useEffect(() => {
    let timer;
    const formSubscription = watch((values, { name }) => {
      if (!name) return;
      unsavedValues.current = omitConsent(values);
      queryClient.setQueryData(BACKUP_KEY, omitPrivateFields(unsavedValues.current));
      setSaveStatus((status) => (status === 'failed' ? status : 'saving'));
      clearTimeout(timer);
      timer = setTimeout(flushDraft, DEBOUNCE_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', flushDraft);
    return () => {
      formSubscription.unsubscribe();
      appStateSubscription.remove();
      clearTimeout(timer);
      flushDraft();
    };
  }, [watch, queryClient, flushDraft]);

  useEffect(() => {
    if (isOnline) flushDraft();
  }, [isOnline, flushDraft]);

  return { saveStatus: saveStatus === 'saving' && !isOnline ? 'failed' : saveStatus, discardUnsaved };
}
