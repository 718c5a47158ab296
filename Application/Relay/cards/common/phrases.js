const WORD_SEGMENTER = new Intl.Segmenter('und', { granularity: 'word' });
// Segmentation time grows faster than the length of the string.
const SEGMENTER_CHUNK_PATTERN = /\S{1,200}/gu;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;
const SENTENCE_END_PATTERN =
  /(?<!(?<![\p{L}\d])(?:\p{L}|Mrs?|Ms|Dr|Prof|St|vs|Fig|Eq|No|al|ca|cf|approx|bzw|\d{1,2}(?=\. \p{L}+ \d{4})))[.?!]["”')]?\s(?=["“'(¿]?[\p{Lu}\p{Lo}])|[。？！]/gu;

/** True when `text` uses a script that has no spaces between words. */
export const hasUnspacedScript = (text) => UNSPACED_SCRIPT_PATTERN.test(text);

/** Returns the words of `text`, in any script. */
export const splitWords = (text) => {
  if (!hasUnspacedScript(text)) return text.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’-]*/gu) ?? [];
  return text
    .match(SEGMENTER_CHUNK_PATTERN)
    .flatMap((chunk) => [...WORD_SEGMENTER.segment(chunk)])
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
};

export const countWords = (text) => splitWords(text).length;

/** Splits written `text` into `{text, index}` sentences. */
export const splitSentences = (text) => {
  const ends = [...text.matchAll(SENTENCE_END_PATTERN)].map((end) => end.index + end[0].length);
  return [0, ...ends]
    .map((index, position) => ({ text: text.slice(index, ends[position]).trim(), index }))
    .filter((sentence) => sentence.text);
};

/** Upper-cases the first letter, except in notation such as "pH", "f(x)" and "ls -l". */
export const capitalizeText = (text) =>
  text.replace(
    /^(?!\S+ (?:[<[]|-\w))(?:\p{Ll}(?=[\p{Ll}'-]+(?:[\s,:;.]|$))|a(?= \p{L}{2}))/u,
    (letter) => letter.toUpperCase(),
  );

/** Shortens `text` to at most `maxLength` characters, at a word boundary where there is one. */
export const truncateText = (text, maxLength) => {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1).toWellFormed();
  return `${head.replace(/[\s,;]+\S{0,30}$/, '')}…`;
};
