import { escapeRegExp } from 'es-toolkit';
import { getContentStems } from '../common/contentStems.js';
import { capitalizeText, hasUnspacedScript } from '../common/phrases.js';
import { BLANK, formatPrompt } from './vocabulary/prompts.js';

// A fact is `{front, back, score, quiz}`. `quiz` is `{question, answer}` where the fact can also be
// asked with a short answer. `score` ranks facts when there are more than a set can hold.
export const FACT_SCORES = { definition: 10, structure: 9, relation: 7, cloze: 6, mention: 4 };

const MAX_TOPIC_LENGTH = 60;

export const trimPunctuation = (text) =>
  text.trim().replace(/(?<![\s.,;:!。，：；])[\s.,;:!。，：；]+$/, '');

/** Replaces every mention of `term` in `text`, singular or plural, with a blank. */
const maskTerm = (text, term) => {
  const source = hasUnspacedScript(term)
    ? escapeRegExp(term)
    : String.raw`(?<![\p{L}\p{N}])${escapeRegExp(term.replace(/(?<=\p{Ll}{3})s$/u, ''))}s?(?![\p{L}\p{N}])`;
  return text.replace(new RegExp(source, 'giu'), BLANK);
};

const addsContext = (topic, text) => {
  if (!topic || topic.length > MAX_TOPIC_LENGTH) return false;
  const stems = getContentStems(text);
  const topicStems = [...getContentStems(topic)];
  return topicStems.filter((stem) => !stems.has(stem)).length > topicStems.length / 2;
};

/** Returns "label (topic)", or `label` alone when `topic` adds nothing. */
export const appendTopic = (label, topic) =>
  addsContext(topic, label)
    ? `${label} ${label.endsWith(')') ? `– ${topic}` : `(${topic})`}`
    : label;

/** Returns "topic: text", or `text` alone when `topic` adds nothing. */
export const prependTopic = (text, topic) =>
  addsContext(topic, text) ? `${topic}: ${text}` : text;

/** Creates a fact whose card asks for the `description` of `term`, and whose quiz does the reverse. */
export const createTermFact = ({ front, term, description, score }, language) => ({
  front,
  back: capitalizeText(trimPunctuation(description)),
  score,
  quiz: {
    question: formatPrompt(
      'match',
      maskTerm(capitalizeText(trimPunctuation(description)), term),
      language,
    ),
    answer: term,
  },
});

/** Creates a fact whose card and quiz ask the same `question`. */
export const createQuestionFact = (question, answer, score) => ({
  front: question,
  back: capitalizeText(trimPunctuation(answer)),
  score,
  quiz: { question, answer: trimPunctuation(answer) },
});

/** Creates a fill-in-the-blank fact that hides `answer` in `sentence`. */
export const createClozeFact = ({ sentence, answer, topic, score }) => {
  const topicStems = getContentStems(topic ?? '');
  const isRevealing = [...getContentStems(answer)].every((stem) => topicStems.has(stem));
  const question = maskTerm(capitalizeText(trimPunctuation(sentence)), answer).replace(
    /\b([Aa])n? (?=_{5})/g,
    '$1(n) ',
  );
  return createQuestionFact(isRevealing ? question : prependTopic(question, topic), answer, score);
};
