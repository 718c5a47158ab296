import { StyleSheet, View } from 'react-native';
import { colors, panelStyle, spacing } from '../../constants/theme';
import { useRemoveItem, useUpdateItem } from '../../tools/queries/items';
import { useServices } from '../../tools/ServicesContext';
import InlineEditForm from '../Common/InlineEdit/InlineEditForm';
import { useIsEditing } from '../Common/InlineEdit/useInlineEditor';
import SourceButton from '../Common/SourceButton';
import Touchable from '../Common/Touchable';
import { useCardEditor } from './CardProvider';
import { ITEM_FORMS } from './itemForms';

/**
 * The frame of one item. Tapping `children` replaces the item with its form. `leading` and
 * `trailing` are controls beside the content, and `actions` are the buttons beneath it.
 */
const EditableItem = ({
  listName,
  item,
  extraFields = [],
  leading,
  trailing,
  actions,
  hasSourceCaption = true,
  children,
}) => {
  const { dialogs } = useServices();
  const editor = useCardEditor();
  const isEditing = useIsEditing(editor, item.id);
  const updateItem = useUpdateItem();
  const removeItem = useRemoveItem();
  const { id: itemId, captureId } = item;
  const { noun, nameField, fields: commonFields } = ITEM_FORMS[listName];
  const fields = [...commonFields, ...extraFields];

  const handleEdit = () =>
    editor.startEdit({
      key: itemId,
      recordName: listName,
      fields,
      record: item,
      saveChanges: (changes) => updateItem.mutateAsync({ captureId, listName, itemId, changes }),
    });

  const handleRemove = async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Remove this ${noun}?`,
      message: item[nameField],
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    editor.closeEdit();
    removeItem.mutate({ captureId, listName, itemId });
  };

  if (isEditing) {
    return (
      <InlineEditForm
        editor={editor}
        fields={fields}
        removeLabel={`Remove ${noun}`}
        onRemove={handleRemove}
      />
    );
  }

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        {leading}
        <Touchable
          accessibilityHint={`Edits this ${noun}`}
          onPress={handleEdit}
          style={[styles.content, leading && styles.contentAfterLeading]}
        >
          {children}
        </Touchable>
        {trailing}
        {!actions && <SourceButton item={item} name={item[nameField]} />}
      </View>
      {actions && (
        <View style={styles.footer}>
          {actions}
          <SourceButton
            item={item}
            name={item[nameField]}
            hasCaption={hasSourceCaption}
            style={styles.sourceButton}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  item: panelStyle,
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md },
  contentAfterLeading: { paddingLeft: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  sourceButton: { marginLeft: 'auto' },
});

export default EditableItem;
