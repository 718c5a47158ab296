import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDeleteCapture } from '../../tools/queries/cards';
import { useExportAnki, useExportCalendar, useShareCardText } from '../../tools/queries/exports';
import { useServices } from '../../tools/ServicesContext';
import { awaitSuccess } from '../Common/awaitSuccess';
import EditorHeaderAction from '../Common/InlineEdit/EditorHeaderAction';
import { useCardEditor } from './CardProvider';
import PopoverMenu from './PopoverMenu';
import { useConfirmRegenerate } from './useConfirmRegenerate';
import { useTitleEdit } from './useTitleEdit';

const hasCalendarEntries = ({ keyDates, actionItems }) =>
  keyDates.length > 0 || actionItems.some(({ dueDate, done }) => dueDate && !done);

const CardActionsMenu = ({ card, onScrollToTop }) => {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const editor = useCardEditor();
  const titleEdit = useTitleEdit(card);
  const confirmRegenerate = useConfirmRegenerate(card.id);
  const deleteCapture = useDeleteCapture();
  const shareCardText = useShareCardText();
  const exportAnki = useExportAnki();
  const exportCalendar = useExportCalendar();
  const [isOpen, setIsOpen] = useState(false);
  const captureId = card.id;
  const isReady = card.status === 'ready';

  const handleRename = () => {
    onScrollToTop();
    editor.startEdit(titleEdit);
  };

  const handleRegenerate = async () => {
    if (await confirmRegenerate({ title: 'Regenerate this card?' })) onScrollToTop();
  };

  const handleDelete = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this capture?',
      message: 'Its card, files and reminders are removed from this phone. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await awaitSuccess(deleteCapture.mutateAsync({ captureId })))) {
      navigation.goBack();
    }
  };

  const items = [
    { label: 'Rename', icon: 'create-outline', onPress: handleRename },
    isReady &&
      !card.activeJob && {
        label: 'Regenerate',
        icon: 'refresh-outline',
        onPress: handleRegenerate,
      },
    isReady && {
      label: 'Share as text',
      icon: 'share-outline',
      onPress: () => shareCardText.mutate({ captureId }),
    },
    card.flashcards.length > 0 && {
      label: 'Export for Anki',
      icon: 'albums-outline',
      onPress: () => exportAnki.mutate({ captureId }),
    },
    hasCalendarEntries(card) && {
      label: 'Export to calendar',
      icon: 'calendar-outline',
      onPress: () => exportCalendar.mutate({ captureId }),
    },
    { label: 'Delete', icon: 'trash-outline', tone: 'error', onPress: handleDelete },
  ].filter(Boolean);

  return (
    <>
      <EditorHeaderAction
        editor={editor}
        icon="ellipsis-horizontal-outline"
        label="More actions"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <PopoverMenu items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default CardActionsMenu;
