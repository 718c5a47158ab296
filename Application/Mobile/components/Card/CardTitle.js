import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatLocalDate } from '../../tools/format/dates';
import { joinDetails } from '../../tools/format/text';
import { useTimeZone } from '../../tools/queries/clock';
import AppText from '../Common/AppText';
import InlineEditForm from '../Common/InlineEdit/InlineEditForm';
import { useIsEditing } from '../Common/InlineEdit/useInlineEditor';
import Touchable from '../Common/Touchable';
import { useCardEditor } from './CardProvider';
import PhotosButton from './PhotosButton';
import { useTitleEdit } from './useTitleEdit';

const MAX_HEADING_LENGTH = 32;

const CardTitle = ({ card }) => {
  const timeZone = useTimeZone();
  const editor = useCardEditor();
  const titleEdit = useTitleEdit(card);
  const isEditing = useIsEditing(editor, titleEdit.key);

  if (isEditing) return <InlineEditForm editor={editor} fields={titleEdit.fields} />;
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Renames this card"
        onPress={() => editor.startEdit(titleEdit)}
        style={styles.text}
      >
        <AppText variant={card.title.length > MAX_HEADING_LENGTH ? 'title' : 'heading'}>
          {card.title}
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatLocalDate(card.createdAt, timeZone),
            card.status === 'ready' && 'Tap any item to edit it',
          )}
        </AppText>
      </Touchable>
      {card.imagePaths.length > 0 && (
        <PhotosButton captureId={card.id} imagePaths={card.imagePaths} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});

export default CardTitle;
