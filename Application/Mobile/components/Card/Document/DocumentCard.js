import { useToday } from '../../../tools/queries/clock';
import CardLayout from '../CardLayout';
import ItemListLabel from '../ItemListLabel';
import AttentionItemRow from './AttentionItemRow';
import KeyDateRow from './KeyDateRow';
import KeyFactRow from './KeyFactRow';

const SECTIONS = [
  { listName: 'keyFacts', label: 'Key facts', Row: KeyFactRow },
  { listName: 'keyDates', label: 'Important dates', Row: KeyDateRow },
  { listName: 'attentionItems', label: 'Worth your attention', Row: AttentionItemRow },
];

/** Soonest first, with past dates at the end. */
const sortKeyDates = (keyDates, today) =>
  [...keyDates].sort(
    (first, second) =>
      Number(first.date < today) - Number(second.date < today) ||
      first.date.localeCompare(second.date),
  );

const DocumentCard = ({ card }) => {
  const today = useToday();
  const lists = { ...card, keyDates: sortKeyDates(card.keyDates, today) };

  const elements = SECTIONS.map(({ listName, label, Row }) => [
    <ItemListLabel
      key={listName}
      captureId={card.id}
      listName={listName}
      label={label}
      count={lists[listName].length}
    />,
    lists[listName].map((item) => <Row key={item.id} item={item} today={today} />),
  ]);

  return <CardLayout card={card} elements={elements} />;
};

export default DocumentCard;
