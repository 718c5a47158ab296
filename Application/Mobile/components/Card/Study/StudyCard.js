import { useState } from 'react';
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
  quizQuestions: { label: 'Quiz questions', Row: QuizQuestionRow },
};

const StudyCard = ({ card }) => {
  const editor = useCardEditor();
  const [listName, setListName] = useState('flashcards');
  const { label, Row } = LISTS[listName];

  const handleSelectList = async (nextListName) => {
    if (await editor.finishEdit()) setListName(nextListName);
  };

  return (
    <CardLayout
      card={card}
      elements={[
        <StudySummary key="summary" card={card} />,
        <WrapRow key="lists" role="radiogroup">
          {Object.entries(LISTS).map(([name, list]) => (
            <Chip
              key={name}
              label={list.label}
              selected={name === listName}
              onPress={() => handleSelectList(name)}
            />
          ))}
        </WrapRow>,
        <ItemListLabel
          key={listName}
          captureId={card.id}
          listName={listName}
          label={label}
          count={card[listName].length}
        />,
        card[listName].map((item) => <Row key={item.id} item={item} />),
      ]}
    />
  );
};

export default StudyCard;
