import { useEffect, useState } from 'react';
import { getLanguageName } from '../../tools/format/languages';
import { useServices } from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';

const SpeakButton = ({ phrases, language }) => {
  const { speech } = useServices();
  const [speechState, setSpeechState] = useState('idle');
  const isSpeaking = speechState === 'speaking';

  useEffect(
    () => () => {
      speech.stop();
    },
    [speech],
  );

  const handleSpeak = async () => {
    setSpeechState('speaking');
    try {
      const hasVoice = await speech.speak(phrases.map(({ text }) => text).join(' '), language);
      setSpeechState(hasVoice ? 'idle' : 'noVoice');
    } catch {
      setSpeechState('failed');
    }
  };

  return (
    <>
      {speechState === 'noVoice' && (
        <Banner
          tone="warning"
          message={`This phone has no ${getLanguageName(language)} voice. Show the screen instead.`}
        />
      )}
      {speechState === 'failed' && (
        <Banner tone="error" message="Speech did not work. Show the screen instead." />
      )}
      <Button
        label={isSpeaking ? 'Stop' : 'Speak aloud'}
        variant="primary"
        icon={isSpeaking ? 'stop-outline' : 'volume-high-outline'}
        onPress={isSpeaking ? () => speech.stop() : handleSpeak}
      />
    </>
  );
};

export default SpeakButton;
