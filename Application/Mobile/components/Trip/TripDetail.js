import { useNavigation } from '@react-navigation/native';
import { useDeleteTrip } from '../../tools/queries/trips';
import { useServices } from '../../tools/ServicesContext';
import { openCaptureSheet } from '../Capture/captureSheetStore';
import { awaitSuccess } from '../Common/awaitSuccess';
import Button from '../Common/Button';
import ElementList from '../Common/ElementList';
import EmptyState from '../Common/EmptyState';
import EditorHeaderAction from '../Common/InlineEdit/EditorHeaderAction';
import { useInlineEditor } from '../Common/InlineEdit/useInlineEditor';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import LibraryRow from '../Library/LibraryRow';
import MealRow from './MealRow';
import TripSummary from './TripSummary';

const TripDetail = ({ trip }) => {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const editor = useInlineEditor();
  const deleteTrip = useDeleteTrip();
  const { id: tripId, meals, menus } = trip;

  const handleDelete = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this trip?',
      message: 'Its menus and meals stay in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await awaitSuccess(deleteTrip.mutateAsync({ tripId }))))
      navigation.goBack();
  };

  return (
    <Screen
      scrollable={false}
      footer={
        <Button
          label="Capture a menu"
          icon="camera-outline"
          onPress={() => openCaptureSheet({ type: 'menu', tripId })}
        />
      }
    >
      <EditorHeaderAction
        editor={editor}
        icon="trash-outline"
        label="Delete trip"
        onPress={handleDelete}
      />
      <ElementList
        elements={[
          <TripSummary key="summary" trip={trip} editor={editor} />,
          <SectionLabel key="meals" label="Saved meals" count={meals.length} />,
          meals.map((meal) => <MealRow key={meal.id} meal={meal} />),
          meals.length === 0 && (
            <EmptyState
              key="empty"
              icon="bookmark-outline"
              title="No meals saved yet"
              hint="Open a menu and tap “Save meal to trip” on the dish you chose."
            />
          ),
          menus.length > 0 && <SectionLabel key="menus" label="Menus" count={menus.length} />,
          menus.map((menu) => <LibraryRow key={menu.id} entry={menu} />),
        ]}
      />
    </Screen>
  );
};

export default TripDetail;
