import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatCappedCount } from '../../tools/format/text';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Panel from '../Common/Panel';
import WrapRow from '../Common/WrapRow';

const DueReviewPanel = ({ dueCount }) => {
  const navigation = useNavigation();

  return (
    <Panel hero>
      <WrapRow style={styles.row}>
        <View accessible>
          <AppText variant="heading">{formatCappedCount(dueCount)}</AppText>
          <AppText variant="detail">{dueCount === 1 ? 'flashcard due' : 'flashcards due'}</AppText>
        </View>
        <Button
          label="Review all due"
          variant="primary"
          onPress={() => navigation.navigate('Review')}
        />
      </WrapRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: spacing.md },
});

export default DueReviewPanel;
