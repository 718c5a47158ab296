import { useCard } from '../tools/queries/cards';
import CardProvider from './Card/CardProvider';
import DocumentCard from './Card/Document/DocumentCard';
import MeetingCard from './Card/Meeting/MeetingCard';
import MenuCard from './Card/Menu/MenuCard';
import StudyCard from './Card/Study/StudyCard';
import UnprocessedCard from './Card/UnprocessedCard';
import QueryScreen from './Common/QueryScreen';

const LAYOUT_BY_TYPE = {
  menu: MenuCard,
  meeting: MeetingCard,
  study: StudyCard,
  document: DocumentCard,
};

const renderCard = (card) => {
  const Layout = card.status === 'ready' ? LAYOUT_BY_TYPE[card.type] : UnprocessedCard;
  return (
    <CardProvider key={card.id} card={card}>
      <Layout card={card} />
    </CardProvider>
  );
};

const Card = ({ route }) => (
  <QueryScreen queries={[useCard(route.params.captureId)]}>{renderCard}</QueryScreen>
);

export default Card;
