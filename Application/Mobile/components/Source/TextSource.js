import { useSourceText } from '../../tools/queries/cards';
import QueryScreen from '../Common/QueryScreen';
import Screen from '../Common/Screen';
import QuotePanel from './QuotePanel';
import SurroundingText from './SurroundingText';

const TextSource = ({ card, source }) => (
  <QueryScreen queries={[useSourceText(card.id)]}>
    {({ text }) => (
      <Screen>
        <QuotePanel
          label={source.page ? `Read from page ${source.page}` : 'Taken from the text'}
          quote={source.quote}
        />
        <SurroundingText text={text} source={source} />
      </Screen>
    )}
  </QueryScreen>
);

export default TextSource;
