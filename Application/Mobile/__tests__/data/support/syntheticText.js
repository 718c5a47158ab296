const VOCABULARY_SIZE = 20_000;
const FIRST_HAN_CODE_POINT = 0x4e00;
const HAN_CHARACTER_COUNT = 3000;

const COMMON_WORDS =
  'the and that you for with this have will not are was meeting about think should budget report'.split(
    ' ',
  );
const SYLLABLES =
  'an ber ca con de dis é el en er es fa for ge hi in ing ion ju ka le li ma men mo ne ño or pa per pro qui ra re ri sa se sta te ter the ti to tra u ver wa zu'.split(
    ' ',
  );

/** Returns a linear congruential generator of numbers in [0, 1). */
const createRandom = (seed) => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
};

/** Returns a seeded generator of text whose word frequencies follow Zipf's law. */
export const createTextGenerator = (seed) => {
  const getRandom = createRandom(seed);
  const getInteger = (limit) => Math.floor(getRandom() * limit);
  const getZipfIndex = (limit) => Math.floor(limit ** getRandom()) - 1;
  const joinSamples = (length, getSample, separator) =>
    Array.from({ length }, getSample).join(separator);

  const createWord = () =>
    joinSamples(2 + getInteger(3), () => SYLLABLES[getInteger(SYLLABLES.length)], '');
  const vocabulary = [...COMMON_WORDS, ...Array.from({ length: VOCABULARY_SIZE }, createWord)];
  const getHanCharacter = () =>
    String.fromCodePoint(FIRST_HAN_CODE_POINT + getZipfIndex(HAN_CHARACTER_COUNT));

  return {
    /** Words from the most to the least frequent. */
    vocabulary,
    getInteger,
    getWords: (count) => joinSamples(count, () => vocabulary[getZipfIndex(vocabulary.length)], ' '),
    getHanText: (length) => joinSamples(length, getHanCharacter, ''),
  };
};
