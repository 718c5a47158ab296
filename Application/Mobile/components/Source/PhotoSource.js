import { ScrollView, useWindowDimensions } from 'react-native';
import Screen from '../Common/Screen';
import ZoomablePhoto from '../Photos/ZoomablePhoto';
import QuotePanel from './QuotePanel';

const MAX_QUOTE_HEIGHT_RATIO = 0.3;

const PhotoSource = ({ card: { imagePaths }, source }) => {
  const { height } = useWindowDimensions();
  const pageNumber = Math.min(source.page ?? 1, imagePaths.length);
  const position = `${pageNumber} of ${imagePaths.length}`;

  return (
    <Screen
      scrollable={false}
      footer={
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_QUOTE_HEIGHT_RATIO }}
        >
          <QuotePanel
            label={imagePaths.length > 1 ? `Read from photo ${position}` : 'Read from the photo'}
            quote={source.quote}
          />
        </ScrollView>
      }
    >
      <ZoomablePhoto
        imagePath={imagePaths[pageNumber - 1]}
        label={`Photo ${position}`}
        boundingBox={source.box}
      />
    </Screen>
  );
};

export default PhotoSource;
