import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAddItem } from '../../tools/queries/items';
import Button from '../Common/Button';
import InlineEditForm from '../Common/InlineEdit/InlineEditForm';
import { useIsEditing } from '../Common/InlineEdit/useInlineEditor';
import SectionLabel from '../Common/SectionLabel';
import { showToast } from '../Common/toastStore';
import WrapRow from '../Common/WrapRow';
import { useCardEditor } from './CardProvider';
import { ITEM_FORMS } from './itemForms';

/** The label of a list of items, or a `selector` of lists, with the button and form that add one. */
const ItemListLabel = ({ captureId, listName, label, count, selector }) => {
  const editor = useCardEditor();
  const isAdding = useIsEditing(editor, listName);
  const addItem = useAddItem();
  const { noun, fields: allFields, derivedFields = [] } = ITEM_FORMS[listName];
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

  const addButton = (
    <Button
      label="Add"
      accessibilityLabel={`Add ${noun}`}
      variant="plain"
      icon="add-outline"
      compact
      disabled={isAdding}
      onPress={handleAdd}
    />
  );

  return (
    <>
      {selector ? (
        <WrapRow style={styles.selectorRow}>
          {selector}
          {addButton}
        </WrapRow>
      ) : (
        <SectionLabel label={label} count={count} trailing={addButton} />
      )}
      {isAdding && <InlineEditForm editor={editor} fields={fields} />}
    </>
  );
};

const styles = StyleSheet.create({
  selectorRow: { justifyContent: 'space-between' },
});

export default memo(ItemListLabel);
