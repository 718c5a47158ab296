import { useCard } from '../tools/queries/cards';
import QueryScreen from './Common/QueryScreen';
import AudioSource from './Source/AudioSource';
import PhotoSource from './Source/PhotoSource';
import TextSource from './Source/TextSource';

const getSourceView = ({ imagePaths, audioPath }) => {
  if (imagePaths.length > 0) return PhotoSource;
  return audioPath ? AudioSource : TextSource;
};

const Source = ({ route }) => {
  const { captureId, source } = route.params;

  const renderSource = (card) => {
    const SourceView = getSourceView(card);
    return <SourceView card={card} source={source} />;
  };

  return <QueryScreen queries={[useCard(captureId)]}>{renderSource}</QueryScreen>;
};

export default Source;
