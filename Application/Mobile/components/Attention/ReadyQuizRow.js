import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { formatCount, joinDetails } from '../../tools/format/text';
import ListRow from '../Common/ListRow';

const ReadyQuizRow = ({ quiz }) => {
  const navigation = useNavigation();
  const { captureId, captureTitle, dueCount, questionCount, hasSession } = quiz;

  return (
    <ListRow
      icon={CAPTURE_MODES.study.icon}
      title={captureTitle}
      subtitle={joinDetails(
        !hasSession && questionCount > 0 && `New quiz, ${formatCount(questionCount, 'question')}`,
        dueCount > 0 && `${formatCount(dueCount, 'flashcard')} due`,
      )}
      onPress={() => navigation.navigate('Card', { captureId })}
    />
  );
};

export default memo(ReadyQuizRow);
