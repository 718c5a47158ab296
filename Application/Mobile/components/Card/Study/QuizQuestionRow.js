import { memo } from 'react';
import AppText from '../../Common/AppText';
import IconText from '../../Common/IconText';
import EditableItem from '../EditableItem';

const QuizQuestionRow = ({ item }) => (
  <EditableItem listName="quizQuestions" item={item}>
    <AppText variant="strong">{item.question}</AppText>
    {item.options.map((option, index) =>
      index === item.correctIndex ? (
        <IconText key={index} icon="checkmark-circle-outline" tone="success">
          {`${option} (correct)`}
        </IconText>
      ) : (
        <IconText key={index} icon="ellipse-outline">
          {option}
        </IconText>
      ),
    )}
  </EditableItem>
);

export default memo(QuizQuestionRow);
