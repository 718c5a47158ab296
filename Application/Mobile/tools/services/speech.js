import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

// Android reports the withdrawn ISO 639 code for Indonesian.
const LANGUAGE_BY_LEGACY_CODE = { in: 'id' };
// The phrases are Mandarin, and this locale's voices speak Cantonese.
const CANTONESE_LOCALE = 'zh-HK';
// iOS lists its novelty and screen-reader voices under these identifiers.
const SYNTHETIC_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

const getVoiceLanguage = (voice) => {
  const code = voice.language.split(/[-_]/)[0];
  return LANGUAGE_BY_LEGACY_CODE[code] ?? code;
};

const findVoice = async (language) => {
  const voices = (await getAvailableVoicesAsync()).filter(
    (voice) => getVoiceLanguage(voice) === language && voice.language !== CANTONESE_LOCALE,
  );
  const isPreferred = ({ identifier = '' }) =>
    !SYNTHETIC_VOICE_PATTERN.test(identifier) && !identifier.endsWith('-network');
  return voices.find(isPreferred) ?? voices[0];
};

export const createSpeech = () => ({
  /**
   * Resolves to true once `text` has been spoken or stopped. Resolves to false without speaking
   * when there is no voice for `language`, because Android would use the device's language.
   */
  speak: async (text, language) => {
    const voice = await findVoice(language);
    if (!voice) return false;
    await stop();
    return new Promise((resolve, reject) => {
      const handleEnd = () => resolve(true);
      speak(text, {
        language,
        voice: voice.identifier,
        onDone: handleEnd,
        onStopped: handleEnd,
        onError: reject,
      });
    });
  },

  stop: () => stop(),
});
