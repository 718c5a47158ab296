import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../Common/Chip';
import WrapRow from '../../Common/WrapRow';
import CardLayout from '../CardLayout';
import { useCardEditor } from '../CardProvider';
import ItemListLabel from '../ItemListLabel';
import FlashcardRow from './FlashcardRow';
import QuizQuestionRow from './QuizQuestionRow';
import StudySummary from './StudySummary';

// One list is shown at a time, so that opening the card does not reveal the quiz's answers.
const LISTS = {
  flashcards: { label: 'Flashcards', Row: FlashcardRow },
  quizQuestions: { label: 'Questions', Row: QuizQuestionRow },
};

const StudyCard = ({ card }) => {
  const editor = useCardEditor();
  const [listName, setListName] = useState('flashcards');
  const { Row } = LISTS[listName];

  const handleSelectList = async (nextListName) => {
    if (await editor.finishEdit()) setListName(nextListName);
  };

  const selector = (
    <WrapRow role="radiogroup" style={styles.selector}>
      {Object.entries(LISTS).map(([name, { label }]) => (
        <Chip
          key={name}
          label={label}
          selected={name === listName}
          onPress={() => handleSelectList(name)}
        />
      ))}
    </WrapRow>
  );

  return (
    <CardLayout
      card={card}
      elements={[
        <StudySummary key="summary" card={card} />,
        <ItemListLabel key="lists" captureId={card.id} listName={listName} selector={selector} />,
        card[listName].map((item) => <Row key={item.id} item={item} />),
      ]}
    />
  );
};

const styles = StyleSheet.create({
  selector: { flexShrink: 1 },
});

export default StudyCard;
