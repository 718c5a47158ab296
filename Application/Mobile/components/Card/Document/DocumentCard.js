import { useToday } from '../../../tools/queries/today';
import CardLayout from '../CardLayout';
import ItemListLabel from '../ItemListLabel';
import AttentionItemRow from './AttentionItemRow';
import KeyDateRow from './KeyDateRow';
import KeyFactRow from './KeyFactRow';

const SECTIONS = [
  { listName: 'keyDates', label: 'Important dates', Row: KeyDateRow },
  { listName: 'attentionItems', label: 'Worth your attention', Row: AttentionItemRow },
  { listName: 'keyFacts', label: 'Key facts', Row: KeyFactRow },
];

const DocumentCard = ({ card }) => {
  const today = useToday();

  const elements = SECTIONS.map(({ listName, label, Row }) => [
    <ItemListLabel
      key={listName}
      captureId={card.id}
      listName={listName}
      label={label}
      count={card[listName].length}
    />,
    card[listName].map((item) => <Row key={item.id} item={item} today={today} />),
  ]);

  return <CardLayout card={card} elements={elements} />;
};

export default DocumentCard;
