import { memo } from 'react';
import { useAddItem } from '../../tools/queries/items';
import Button from '../Common/Button';
import InlineEditForm from '../Common/InlineEdit/InlineEditForm';
import { useIsEditing } from '../Common/InlineEdit/useInlineEditor';
import SectionLabel from '../Common/SectionLabel';
import { showToast } from '../Common/toastStore';
import { useCardEditor } from './CardProvider';
import { ITEM_LISTS } from './itemLists';

/** The label of a list of items, with the button and form that add one. */
const ItemListLabel = ({ captureId, listName, label, count }) => {
  const editor = useCardEditor();
  const isAdding = useIsEditing(editor, listName);
  const addItem = useAddItem();
  const { noun, fields: allFields, derivedFields = [] } = ITEM_LISTS[listName];
  const fields = allFields.filter(({ name }) => !derivedFields.includes(name));

  const saveItem = async (values) => {
    await addItem.mutateAsync({ captureId, listName, values });
    showToast(`The ${noun} was added at the end of the list`, { tone: 'success' });
  };

  const handleAdd = () =>
    editor.startEdit({
      key: listName,
      recordName: listName,
      fields,
      record: {},
      saveChanges: saveItem,
    });

  return (
    <>
      <SectionLabel
        label={label}
        count={count}
        trailing={
          <Button
            label="Add"
            accessibilityLabel={`Add ${noun}`}
            variant="plain"
            icon="add-outline"
            compact
            disabled={isAdding}
            onPress={handleAdd}
          />
        }
      />
      {isAdding && <InlineEditForm editor={editor} fields={fields} />}
    </>
  );
};

export default memo(ItemListLabel);
