import { useStore } from 'zustand';
import HeaderAction from '../HeaderAction';

/** A HeaderAction that saves while an edit is open, since the keyboard may cover the form's button. */
const EditorHeaderAction = ({ editor, ...actionProps }) => {
  const hasEdit = useStore(editor.store, (state) => state.edit !== null);

  return hasEdit ? (
    <HeaderAction icon="checkmark-outline" label="Finish editing" onPress={editor.saveEdit} />
  ) : (
    <HeaderAction {...actionProps} />
  );
};

export default EditorHeaderAction;
