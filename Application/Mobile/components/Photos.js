import { useCard } from '../tools/queries/cards';
import QueryScreen from './Common/QueryScreen';
import PhotoPager from './Photos/PhotoPager';

const Photos = ({ route }) => (
  <QueryScreen queries={[useCard(route.params.captureId)]}>
    {(card) => <PhotoPager imagePaths={card.imagePaths} />}
  </QueryScreen>
);

export default Photos;
