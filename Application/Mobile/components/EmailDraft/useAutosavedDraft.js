import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useUpdateEmailDraft } from '../../tools/queries/cards';
import { awaitSuccess } from '../Common/awaitSuccess';
import { createFieldResolver } from '../Common/createFieldResolver';
import { useEditGuard } from '../Common/useEditGuard';

const AUTOSAVE_DELAY_MS = 700;

const parseDraft = createFieldResolver({ recordName: 'emailDraft' });

/** Holds the typed text, and saves it after a pause, in the background and before leaving. */
export const useAutosavedDraft = (captureId, { subject, body }) => {
  const updateEmailDraft = useUpdateEmailDraft();
  const [inputs, setInputs] = useState({ subject, body });
  const [savedInputs, setSavedInputs] = useState(inputs);
  const { values, errors } = parseDraft(inputs);
  const hasEdit = inputs !== savedInputs;

  const saveEdit = useLatestCallback(async () => {
    if (Object.keys(errors).length > 0) return false;
    const isSaved = await awaitSuccess(
      updateEmailDraft.mutateAsync({ captureId, changes: values }),
    );
    if (isSaved) setSavedInputs(inputs);
    return isSaved;
  });

  useEditGuard({ hasEdit, saveEdit, discardEdit: () => setInputs(savedInputs) });

  useEffect(() => {
    if (!hasEdit) return undefined;
    const timer = setTimeout(saveEdit, AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', saveEdit);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [inputs, hasEdit, saveEdit]);

  const getFieldProps = (name) => ({
    value: inputs[name],
    error: errors[name]?.message,
    onChangeText: (text) => setInputs((previous) => ({ ...previous, [name]: text })),
  });

  return { inputs, getFieldProps };
};
