import { maxBy } from 'es-toolkit';
import { getStem, getWordRarity } from '../english/lexicon.js';
import { findNounPhrases, isSpecificNoun } from '../english/nounPhrases.js';
import { joinTokens, joinWords } from '../english/tokenize.js';
import { capitalizeText } from '../phrases.js';

const OPENING_SENTENCE_COUNT = 12;
const MAX_TOPIC_TOKEN_COUNT = 7;
const MIN_MENTION_COUNTS = { compound: 2, word: 3 };
const ANNOUNCEMENT_PATTERN =
  /^.*?\b((meeting|call|lecture|lesson|class|session|video|today) is (all )?(about|on)|(here|going|want|like) to (talk about|discuss|plan|review|cover|go over|look at|learn about)|(will|let us) (talk about|discuss|plan|cover)|are (talking about|discussing)|topic( today| for today)? is|welcome( \S+)? to|this is (?=(the|our) (\S+ ){1,3}(meeting|call|review|stand-?up|sync)\b))\s?((the|our|an?|today's|this week's) )?/;
const TOPIC_PARTS_OF_SPEECH = ['noun', 'adjective', 'number'];

const findAnnouncedTopic = ({ tokens }) => {
  const [announcement] = joinWords(tokens).match(ANNOUNCEMENT_PATTERN) ?? [];
  if (!announcement?.endsWith(' ')) return null;

  const rest = tokens.slice(announcement.split(' ').length - 1).slice(0, MAX_TOPIC_TOKEN_COUNT);
  const end = rest.findIndex(
    ({ word, partOfSpeech, tags }, index) =>
      rest[index - 1]?.suffix ||
      !(
        TOPIC_PARTS_OF_SPEECH.includes(partOfSpeech) ||
        tags.has('Gerund') ||
        /^(of|the|and)$/.test(word)
      ),
  );
  const phrase = end < 0 ? rest : rest.slice(0, end);
  return joinTokens(phrase.slice(0, phrase.findLastIndex(isSpecificNoun) + 1));
};

const findMostMentionedPhrase = (sentences) => {
  const mentionsByKey = new Map();
  for (const { tokens } of sentences) {
    for (const { start, end } of findNounPhrases(tokens)) {
      const phrase = tokens.slice(start, end);
      const key = phrase.map(({ word }) => getStem(word)).join(' ');
      mentionsByKey.set(key, { phrase, count: (mentionsByKey.get(key)?.count ?? 0) + 1 });
    }
  }
  const candidates = [...mentionsByKey.values()].filter(
    ({ phrase, count }) =>
      count >= MIN_MENTION_COUNTS[phrase.length > 1 ? 'compound' : 'word'] &&
      !phrase[0].tags.has('Person'),
  );
  const best = maxBy(
    candidates,
    ({ phrase, count }) => count * phrase.length ** 2 * Math.log(getWordRarity(phrase.at(-1).word)),
  );
  return best && joinTokens(best.phrase);
};

/** Returns the topic that English `sentences` announce, else their main noun phrase, or null. */
export const findTopic = (sentences) => {
  const topic =
    sentences.slice(0, OPENING_SENTENCE_COUNT).map(findAnnouncedTopic).find(Boolean) ??
    findMostMentionedPhrase(sentences);
  return topic ? capitalizeText(topic) : null;
};
