import { getLanguageName } from '../../tools/format/languages';
import { useSpokenLanguages } from '../../tools/queries/relayHealth';
import AppText from '../Common/AppText';

const SpokenLanguages = () => {
  const languageNames = useSpokenLanguages().map(getLanguageName);
  return (
    <AppText variant="caption" centered>
      {`Speech is transcribed in ${languageNames.join(', ')} only.`}
    </AppText>
  );
};

export default SpokenLanguages;
