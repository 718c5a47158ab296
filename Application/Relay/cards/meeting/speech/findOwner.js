import { isCapitalized } from '../../common/english/nounPhrases.js';
import { isPersonName } from '../../common/english/tagTokens.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { capitalizeText } from '../../common/phrases.js';
import { ACCEPTANCE_PATTERN, ROLE_PATTERN } from '../vocabulary/cues.js';

const MAX_OWNER_TOKEN_COUNT = 4;
const TITLE_PATTERN = /^(mr|mrs|ms|dr|prof)$/;

const isCapitalizedNominal = (token) =>
  isCapitalized(token) &&
  !token.tags.has('Date') &&
  ['noun', 'adjective'].includes(token.partOfSpeech);

/** True for a name, a role, or the end of a capitalized phrase such as "Public Works". */
export const isOwnerToken = (token, previousToken) =>
  isPersonName(token) ||
  ROLE_PATTERN.test(token.word) ||
  (previousToken?.suffix === '' && [previousToken, token].every(isCapitalizedNominal));

/** Returns the index at which the name or role that ends at `endIndex` starts. */
const findOwnerStart = (tokens, endIndex) => {
  const isRole = !isPersonName(tokens[endIndex]);
  let start = endIndex;
  while (start > 0 && endIndex - start + 1 < MAX_OWNER_TOKEN_COUNT) {
    const previous = tokens[start - 1];
    const isModifier =
      isRole &&
      (['noun', 'adjective'].includes(previous.partOfSpeech) || ROLE_PATTERN.test(previous.word));
    const joinsNames =
      previous.word === 'and' && start > 1 && start <= 3 && isPersonName(tokens[start - 2]);
    const continuesOwner = !previous.suffix && (isPersonName(previous) || isModifier || joinsNames);
    if (!continuesOwner && !TITLE_PATTERN.test(previous.word)) break;
    start -= 1;
  }
  return start;
};

const formatOwner = (tokens, endIndex) =>
  capitalizeText(joinTokens(tokens.slice(findOwnerStart(tokens, endIndex), endIndex + 1)));

/** True when the name at `index` is set off from the clause, and not thanked or greeted. */
const isVocative = (tokens, index) => {
  if (!tokens[index] || !isOwnerToken(tokens[index], tokens[index - 1])) return false;
  const previous = tokens[findOwnerStart(tokens, index) - 1];
  if (!previous) return true;
  if (['thanks', 'you', 'sorry'].includes(previous.word)) return false;
  return (
    previous.suffix !== '' ||
    ['interjection', 'coordinator', 'adverb', 'determiner'].includes(previous.partOfSpeech)
  );
};

const findAddressee = ({ cueIndex }, { sentence, previousSentence, nextSentence }) => {
  const { tokens } = sentence;
  const lastIndexBeforeCue = tokens
    .slice(0, cueIndex)
    .findLastIndex(({ partOfSpeech }) => !['adverb', 'interjection'].includes(partOfSpeech));
  if (isVocative(tokens, lastIndexBeforeCue)) return formatOwner(tokens, lastIndexBeforeCue);
  if (tokens.at(-2)?.suffix === ',' && isPersonName(tokens.at(-1))) return tokens.at(-1).text;

  const previousTokens = previousSentence?.tokens ?? [];
  if (previousTokens.length <= 2 && isVocative(previousTokens, previousTokens.length - 1)) {
    return formatOwner(previousTokens, previousTokens.length - 1);
  }
  const isAccepted =
    nextSentence &&
    nextSentence.speaker !== sentence.speaker &&
    ACCEPTANCE_PATTERN.test(joinWords(nextSentence.tokens));
  return isAccepted ? nextSentence.speaker : null;
};

/**
 * Returns who `commitment` binds, or null unless the words or a speaker label say so. `passage` is
 * `{sentence, previousSentence, nextSentence}`.
 */
export const findOwner = (commitment, passage) => {
  const { tokens, speaker } = passage.sentence;
  const subject = tokens[commitment.subjectIndex];
  if (!subject || subject.word === 'you') return findAddressee(commitment, passage);
  if (['i', 'me'].includes(subject.word)) return speaker;
  if (['everyone', 'everybody'].includes(subject.word)) return 'Everyone';
  return isOwnerToken(subject, tokens[commitment.subjectIndex - 1])
    ? formatOwner(tokens, commitment.subjectIndex)
    : null;
};
