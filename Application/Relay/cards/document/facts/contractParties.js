import { maxBy, sumBy, uniqBy } from 'es-toolkit';
import { foldText } from '../../common/foldText.js';
import { findFirstRule } from '../text/cues.js';
import { createMention, findPatternMentions, getTextBefore } from '../text/mentions.js';
import { PROPER_NAME } from '../vocabulary/names.js';
import { PARTY_CONJUNCTIONS, PARTY_ROLE_RULES } from '../vocabulary/parties.js';
import { createFact, getComparisonKey } from './createFact.js';
import { hasLegalForm } from './nameCandidates.js';

// A cover page and a table of contents can precede the preamble.
const MAX_PREAMBLE_INDEX = 200;
const PREAMBLE_SENTENCE_COUNT = 14;
const MAX_DESCRIPTION_LENGTH = 450;
const MAX_FIELD_LABEL_LENGTH = 30;
const MAX_NAME_DISTANCE = 140;
// The cover page and the preamble each introduce the parties; later matches are prose.
const MAX_INTRODUCTION_COUNT = 2;
const PARTY_COUNT = 2;
const FULL_NAME_SCORE = 4;
const UNKNOWN_ROLE_LABEL = 'Party';

const INTRODUCTION_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(PARTY_CONJUNCTIONS).join('|')})\b(?! (?:us|them|the (?:parties|company|hours)))`,
  'i',
);
const NON_NAME_WORDS =
  'The|THE|This|THIS|AGREEMENT|Agreement|AND|And|WHEREAS|Name|Date|Landlord|Tenant|Herrn?|Frau|Monsieur|Madame|Dña|Don|La|Le|Il';
// Capitalized words after a house number are a street.
const NAME = String.raw`(?<!\d(?: \p{Lu}\p{L}{1,20},?){0,3} )(?!(?:${NON_NAME_WORDS})(?!\p{L})|\p{Lu}\)|D\. )${PROPER_NAME}`;
const NAME_PATTERN = new RegExp(NAME, 'gu');
const FIELD_VALUE_PATTERN = new RegExp(
  String.raw`(?<=^|: |^(?:Landlord|Tenant) )${NAME}(?![\p{L}(]*\)?:)`,
  'gu',
);
const ENTITY_PATTERN = /, an? [^,]{0,40}(?:corporation|company|partnership|trust|individual)\b/;
const PREAMBLE_END_PATTERN = /(?<= and [^\n]{3,300}\p{Ll}{3})\.\n(?!and\b)|$/iu;
const FIELD_LABEL_PATTERN = /([a-z]+)(?:\(s\))?(?:'s)?(?: name)? ?:? ?$/;
const DEFINED_TERM_PATTERN = /\([^()"“]{0,40}["“][^"“”]{2,40}["”][^()]{0,40}\)/g;
const DESCRIPTION_END_PATTERN = /(?<=["”]\)|[.,]["”]\s(?!["“])|\.\n)/;

const findRoleLabel = (text) => findFirstRule(foldText(text), PARTY_ROLE_RULES)?.label;

const isRoleOnly = (name) => !name.includes(' ') && findRoleLabel(name) !== undefined;

/** `description` is the text that follows `name` and can state its role. */
const createPartyFact = (name, description, sentences) => {
  const sentence = sentences.find(({ text }) => text.includes(name));
  const [ownDescription] = description.split(DESCRIPTION_END_PATTERN);
  const roleText = ownDescription.match(DEFINED_TERM_PATTERN)?.[0] ?? ownDescription;
  return createFact(findRoleLabel(roleText) ?? UNKNOWN_ROLE_LABEL, createMention(sentence, name));
};

/** Splits the text after "between" at the conjunction that ends the first party's description. */
const splitParties = (text, conjunction) => {
  const separators = [String.raw`[)”"–-][.,;]?\s?`, String.raw`[,;\n]\s?`, String.raw`\s`];
  // A later sentence can have a more distinct separator than the preamble does.
  const preamble = text.slice(0, text.search(PREAMBLE_END_PATTERN));
  const match = separators
    .map((source) =>
      preamble.match(new RegExp(String.raw`${source}(?:${conjunction})[:,]?\s`, 'i')),
    )
    .find((candidate) => candidate?.index < MAX_DESCRIPTION_LENGTH);
  if (!match) return [];
  const secondStart = match.index + match[0].length;
  return [
    text.slice(0, match.index + 1),
    preamble.slice(secondStart, secondStart + MAX_DESCRIPTION_LENGTH),
  ];
};

/** "between Acme Ltd (the Seller) and Jo Bloggs" */
const findIntroducedParties = (sentences) => {
  // The line breaks stop a name from absorbing the start of the next sentence.
  const text = sentences.map((sentence) => sentence.text).join('\n');
  const { 1: introduction, index } = text.match(INTRODUCTION_PATTERN);
  const conjunction = PARTY_CONJUNCTIONS[introduction.toLowerCase()];
  return splitParties(text.slice(index + introduction.length), conjunction).flatMap(
    (description) => {
      const name = description
        .slice(0, MAX_NAME_DISTANCE)
        .match(NAME_PATTERN)
        ?.find((candidate) => !isRoleOnly(candidate));
      return name ? [createPartyFact(name, description.replace(name, ''), sentences)] : [];
    },
  );
};

/** `Acme Ltd, a company ("Seller")` */
const findDefinedParties = (sentence) => {
  const descriptions = sentence.text.split(DEFINED_TERM_PATTERN);
  return (sentence.text.match(DEFINED_TERM_PATTERN) ?? []).flatMap((definedTerm, index) => {
    const names = descriptions[index].match(NAME_PATTERN) ?? [];
    const isParty = findRoleLabel(definedTerm) || ENTITY_PATTERN.test(descriptions[index]);
    const name = names.find(hasLegalForm) ?? (isParty && names.find((text) => text.includes(' ')));
    return name ? [createPartyFact(name, definedTerm, [sentence])] : [];
  });
};

/** "Landlord: Acme Ltd" */
const findLabelledParties = (sentences) => {
  const facts = findPatternMentions(sentences, FIELD_VALUE_PATTERN).flatMap((mention) => {
    const rowLabel = mention.sentence.spans[0].line.left?.text.slice(-MAX_FIELD_LABEL_LENGTH) ?? '';
    const labelText = getTextBefore(mention, MAX_FIELD_LABEL_LENGTH) || foldText(rowLabel);
    const label = findRoleLabel(labelText.match(FIELD_LABEL_PATTERN)?.[1] ?? '');
    return label && mention.text.includes(' ') ? [createFact(label, mention)] : [];
  });
  return uniqBy(facts, ({ label }) => label);
};

// A single word is usually a short name that the preamble defines.
const scoreParty = ({ label, value }) =>
  (value.includes(' ') ? FULL_NAME_SCORE : 1) + (label === UNKNOWN_ROLE_LABEL ? 0 : 1);

/** Returns a fact for each party to a contract, from the wording that names most of them. */
export const findPartyFacts = (allSentences) => {
  const sentences = allSentences.slice(0, MAX_PREAMBLE_INDEX);
  const introducedParties = sentences
    .flatMap(({ text }, index) => (INTRODUCTION_PATTERN.test(text) ? [index] : []))
    .slice(0, MAX_INTRODUCTION_COUNT)
    .map((index) => findIntroducedParties(sentences.slice(index, index + PREAMBLE_SENTENCE_COUNT)));
  const alternatives = [
    ...introducedParties,
    sentences.flatMap(findDefinedParties),
    findLabelledParties(sentences),
  ].map((facts) => uniqBy(facts, ({ value }) => getComparisonKey(value)).slice(0, PARTY_COUNT));
  return maxBy(alternatives, (facts) => sumBy(facts, scoreParty));
};
