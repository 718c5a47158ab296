import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { createStore, useStore } from 'zustand';
import { awaitSuccess } from '../awaitSuccess';
import { createFieldResolver } from '../createFieldResolver';
import { showToast } from '../toastStore';
import { useEditGuard } from '../useEditGuard';

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

const selectChanges = (values, record) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, record[name] ?? null)),
  );

const getInitialValues = ({ fields, record }) =>
  Object.fromEntries(fields.map(({ name, emptyValue = '' }) => [name, record[name] ?? emptyValue]));

/**
 * Holds a screen's one open edit. The form state lives here and not in the row, so it survives the
 * list unmounting that row. The returned object is stable; rows subscribe to its `store`.
 * While `lockMessage` is set, `startEdit` shows it and opens nothing.
 *
 * An edit is `{ key, recordName, fields, record, validateRecord, saveChanges }`.
 */
export const useInlineEditor = ({ lockMessage } = {}) => {
  const [store] = useState(() => createStore(() => ({ edit: null })));
  const edit = useStore(store, (state) => state.edit);
  const pendingSave = useRef(null);
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: (inputs) => createFieldResolver(store.getState().edit)(inputs),
  });

  const closeEdit = useLatestCallback(() => store.setState({ edit: null }));

  const submitForm = async () => {
    let isSaved = false;
    await handleSubmit(async (values) => {
      const changes = selectChanges(values, edit.record);
      isSaved =
        Object.keys(changes).length === 0 || (await awaitSuccess(edit.saveChanges(changes)));
    })();
    if (isSaved) closeEdit();
    return isSaved;
  };

  // A second tap during a save joins it, so that a new item is inserted once.
  const saveEdit = useLatestCallback(() => {
    pendingSave.current ??= submitForm().finally(() => {
      pendingSave.current = null;
    });
    return pendingSave.current;
  });

  // An untouched form for a new item is invalid, but leaving it loses nothing.
  const saveUnlessPristine = async () => {
    if (!isEqual(getValues(), getInitialValues(edit))) return saveEdit();
    closeEdit();
    return true;
  };

  const finishEdit = useLatestCallback(
    useEditGuard({ hasEdit: edit !== null, saveEdit: saveUnlessPristine, discardEdit: closeEdit }),
  );

  const startEdit = useLatestCallback(async (nextEdit) => {
    if (lockMessage) {
      showToast(lockMessage);
    } else if (await finishEdit()) {
      reset(getInitialValues(nextEdit));
      store.setState({ edit: nextEdit });
    }
  });

  return useMemo(
    () => ({ store, control, startEdit, saveEdit, finishEdit, closeEdit }),
    [store, control, startEdit, saveEdit, finishEdit, closeEdit],
  );
};

export const useIsEditing = (editor, key) =>
  useStore(editor.store, (state) => state.edit?.key === key);
