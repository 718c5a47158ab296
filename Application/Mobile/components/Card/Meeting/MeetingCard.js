import { useNavigation } from '@react-navigation/native';
import { useUsage } from '../../../tools/queries/billing';
import { useToday } from '../../../tools/queries/clock';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import CardLayout from '../CardLayout';
import { useCardEditor } from '../CardProvider';
import ItemListLabel from '../ItemListLabel';
import ActionItemRow from './ActionItemRow';

const MeetingCard = ({ card }) => {
  const navigation = useNavigation();
  const editor = useCardEditor();
  const { data: usage } = useUsage();
  const today = useToday();
  const { id: captureId, actionItems } = card;
  const completedCount = actionItems.filter(({ done }) => done).length;

  // The draft is written from the stored checklist.
  const handleOpenEmailDraft = async () => {
    if (await editor.finishEdit()) navigation.navigate('EmailDraft', { captureId });
  };

  return (
    <CardLayout
      card={card}
      elements={[
        <Button
          key="email"
          label="Email draft"
          variant="primary"
          icon="mail-outline"
          disabled={card.activeJob === 'regenerate'}
          onPress={handleOpenEmailDraft}
        />,
        !card.emailDraft && usage && !usage.unlimited && (
          <AppText key="emailCost" variant="caption" centered>
            Uses 1 free action, so check the tasks first.
          </AppText>
        ),
        <ItemListLabel
          key="actionItems"
          captureId={captureId}
          listName="actionItems"
          label="Action items"
          count={
            completedCount > 0 ? `${completedCount}/${actionItems.length}` : actionItems.length
          }
        />,
        actionItems.map((item) => <ActionItemRow key={item.id} item={item} today={today} />),
        actionItems.length === 0 && (
          <AppText key="empty" tone="muted">
            No tasks were found in this meeting. You can add your own.
          </AppText>
        ),
      ]}
    />
  );
};

export default MeetingCard;
