import { PARTICLES } from '../common/english/functionWords.js';
import { canBeBaseVerb } from '../common/english/lexicon.js';
import { joinWords } from '../common/english/tokenize.js';
import { ERRAND_VERBS, NON_TASK_VERBS, PROCEDURAL_VERBS, WORK_VERBS } from './vocabulary/verbs.js';

const VERB_CLASSES = Object.entries({
  errand: ERRAND_VERBS,
  work: WORK_VERBS,
  nonTask: NON_TASK_VERBS,
  procedural: PROCEDURAL_VERBS,
});
const OPEN_PARTS_OF_SPEECH = ['verb', 'noun', 'adjective'];

/**
 * Returns the class of the base-form verb that starts `tokens`: errand, work, nonTask, procedural
 * or other. Returns null when they start with no such verb. The longest listed phrase wins, so
 * "talk to" is an errand although "talk" is procedural.
 */
export const classifyVerb = (tokens) => {
  if (tokens.length === 0) return null;
  const [verb, object, particle] = tokens;
  if (/^let (?!me|us)(\S+ ){1,3}know\b/.test(joinWords(tokens.slice(0, 5)))) return 'errand';
  if (/^(double|triple)$/.test(verb.word) && object?.word === 'check') return 'errand';

  const phrases = [4, 3, 2, 1].map((length) =>
    joinWords(tokens.slice(0, length)).replace(/^re-/, ''),
  );
  if (PARTICLES.has(particle?.word)) phrases.unshift(`${verb.word} ${particle.word}`);
  for (const phrase of phrases) {
    const verbClass = VERB_CLASSES.find(([, verbs]) => verbs.has(phrase));
    if (verbClass) return verbClass[0];
  }
  const isBaseVerb = canBeBaseVerb(verb.word) || verb.tags.has('Infinitive');
  const isLexical = OPEN_PARTS_OF_SPEECH.includes(verb.partOfSpeech) || verb.word === 'do';
  return isBaseVerb && isLexical ? 'other' : null;
};

export const startsWithTaskVerb = (tokens) => ['errand', 'work'].includes(classifyVerb(tokens));
