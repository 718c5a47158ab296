import { foldText } from '../../common/foldText.js';
import { findFirstRule } from '../text/cues.js';
import { formatDuration } from '../text/durations.js';
import { findPatternMentions } from '../text/mentions.js';
import { PARTY_CONJUNCTIONS, PARTY_ROLE_RULES } from '../vocabulary/parties.js';
import { createFact } from './createFact.js';
import { PROPER_NAME } from './names.js';

const MAX_PREAMBLE_INDEX = 25;
const PREAMBLE_SENTENCE_COUNT = 12;
const MAX_PARTY_DESCRIPTION_LENGTH = 450;
const MAX_NAME_DISTANCE = 140;
const BETWEEN_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(PARTY_CONJUNCTIONS).join('|')})\b(?! (?:us|them|the (?:parties|company)))`,
  'i',
);
const NAME_PATTERN = new RegExp(
  String.raw`(?!(?:The|THE|AND|Herrn?|Frau|Monsieur|Madame)\b|\p{Lu}\))${PROPER_NAME}`,
  'u',
);
const DEFINED_TERM_PATTERN = /["“„«(][^"“”»()]{3,40}["“”»()]/g;
const ADDRESS = String.raw`\d{1,5},? ${PROPER_NAME}\.?(?:,? (?:${PROPER_NAME}|#?\d{1,5}[A-Z]?\b)){0,6}`;

const TERM_PATTERNS = Object.entries({
  Property: String.raw`(?<=\b(?:[Pp]remises|[Pp]roperty|apartment|dwelling|house|flat|unit)\b[^.]{0,60}(?:at|address of|known as|described as):? )${ADDRESS}`,
  'Governing law': String.raw`(?<=(?:governed|construed|interpreted)[^.]{0,90} laws?(?:,[^,.]{1,50},)? of (?:the )?(?:[Ss]tate of |[Cc]ommonwealth of )?)(?!State|Commonwealth)${PROPER_NAME}`,
  Territory: String.raw`${PROPER_NAME}(?= \((?:the )?["“]Territory)|(?<=Territory["”]? (?:means|shall mean|is) (?:the )?)${PROPER_NAME}`,
  Courts: String.raw`(?<=\bcourts? (?:located |sitting )?(?:in|of) (?:the )?(?:federal )?)${PROPER_NAME}`,
  'Fee or share': String.raw`(?<=\b(?:pay|fee|commission|royalty)\b[^.]{0,100})(?<![\d.])\d{1,2}(?:\.\d{1,2})? ?%`,
}).map(([label, source]) => ({ label, pattern: new RegExp(source, 'gu') }));

/** Splits the text after "between" at the conjunction that ends the first party's description. */
const splitParties = (text, conjunction) => {
  const separators = [
    String.raw`[)”"][.,;]? (?:${conjunction})[:,]? `,
    String.raw`[,;] (?:${conjunction}) `,
    ` (?:${conjunction}):? `,
  ];
  const match = separators
    .map((source) => text.match(new RegExp(source, 'i')))
    .find((candidate) => candidate?.index < MAX_PARTY_DESCRIPTION_LENGTH);
  return match ? [text.slice(0, match.index + 1), text.slice(match.index + match[0].length)] : [];
};

const createPartyFact = (description, sentences) => {
  const name = description.slice(0, MAX_NAME_DISTANCE).match(NAME_PATTERN)?.[0];
  // A name that ends its line must not absorb the start of the next line.
  const sentence =
    name &&
    (sentences.find(({ text }) => text.includes(name)) ??
      sentences.find(({ text }) => name.startsWith(text)));
  if (!sentence) return [];
  const definedTerms = description
    .slice(0, MAX_PARTY_DESCRIPTION_LENGTH)
    .match(DEFINED_TERM_PATTERN) ?? [''];
  const label = findFirstRule(foldText(definedTerms[0]), PARTY_ROLE_RULES)?.label ?? 'Party';
  const text = sentence.text.includes(name) ? name : sentence.text;
  return [createFact(label, { sentence, index: sentence.text.indexOf(text), text })];
};

export const findPartyFacts = (sentences) => {
  const preambleIndex = sentences
    .slice(0, MAX_PREAMBLE_INDEX)
    .findIndex(({ text }) => BETWEEN_PATTERN.test(text));
  if (preambleIndex === -1) return [];
  const preamble = sentences.slice(preambleIndex, preambleIndex + PREAMBLE_SENTENCE_COUNT);
  const text = preamble.map((sentence) => sentence.text).join(' ');
  const { 1: preposition, index } = text.match(BETWEEN_PATTERN);
  return splitParties(
    text.slice(index + preposition.length),
    PARTY_CONJUNCTIONS[preposition.toLowerCase()],
  ).flatMap((description) => createPartyFact(description, preamble));
};

export const findTermFacts = ({ sentences, term }) => [
  ...(term ? [createFact('Term', term, formatDuration(term))] : []),
  ...TERM_PATTERNS.flatMap(({ label, pattern }) =>
    findPatternMentions(sentences, pattern)
      .slice(0, 1)
      .map((mention) => createFact(label, mention)),
  ),
];
