import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { difference, takeWhile } from 'es-toolkit';

const FLESH_TAGS = ['meat', 'pork', 'fish', 'crustaceans', 'molluscs'];
const FRYING_TERMS = ['fried', 'deep-fried', 'crispy'];
const CONFLICTING_TAGS_BY_DIET = {
  vegetarian: FLESH_TAGS,
  vegan: [...FLESH_TAGS, 'milk', 'eggs', 'honey'],
  noPork: ['pork'],
};

export const selectAllergens = (tags) => ALLERGENS.filter((allergen) => tags.includes(allergen));

/** Returns the diets that `tags` (allergens, "meat", "pork", "honey") rule out. */
export const getDietConflicts = (tags) =>
  DIETS.filter((diet) => CONFLICTING_TAGS_BY_DIET[diet].some((tag) => tags.includes(tag)));

const isClaim = ({ role }) => role === 'freeFrom' || role === 'vegan';

// The `contains` column of a claim lists what the claim rules out.
const getExcludedTags = (claims) => new Set(claims.flatMap(({ contains }) => contains));

const namesFlesh = (term) => term?.contains.some((tag) => FLESH_TAGS.includes(tag));

/** Drops the one term that follows "without" or "no", so "No 5 prawns" keeps its prawns. */
export const selectPresentTerms = ({ boundary, items }) =>
  boundary?.role === 'negation' ? items.slice(1) : items;

const isFloured = (term, previousTerm) =>
  term.role === 'protein' && FRYING_TERMS.includes(previousTerm?.english);

// A named animal replaces the usual one: "chicken sausage", "tuna steak".
const getUsualTags = (term, previousTerm) =>
  namesFlesh(previousTerm) && ['cut', 'protein', 'main'].includes(term.role)
    ? term.usually.filter((tag) => tag !== 'pork' && tag !== 'meat')
    : term.usually;

/** A claim covers the terms after it, up to "and": "vegan cheese and ham" still holds pork. */
const collectPhraseTags = (phrase) => {
  const tags = { contained: [], usual: [] };
  let excluded = new Set();
  const isAllowed = (tag) => !excluded.has(tag);
  selectPresentTerms(phrase).forEach((term, index, terms) => {
    if (term.role === 'conjunction') {
      excluded = new Set();
    } else if (isClaim(term)) {
      term.contains.forEach((tag) => excluded.add(tag));
    } else {
      tags.contained.push(...term.contains.filter(isAllowed));
      tags.usual.push(...getUsualTags(term, terms[index - 1]).filter(isAllowed));
      if (isFloured(term, terms[index - 1]) && isAllowed('gluten')) tags.usual.push('gluten');
    }
  });
  return tags;
};

/** Returns the tags that the terms of `phrases` contain by definition, and those they usually do. */
export const collectTags = (phrases) => {
  const phraseTags = phrases.map(collectPhraseTags);
  return {
    contained: phraseTags.flatMap(({ contained }) => contained),
    usual: phraseTags.flatMap(({ usual }) => usual),
  };
};

const hasOption = ({ items }) => items.some(({ role }) => role === 'option');

const isAlternative = ({ boundary }) => ['or', '/'].includes(boundary?.english);

const isBareClaim = (phrase) =>
  (phrase.boundary?.role ?? 'punctuation') === 'punctuation' &&
  !isAlternative(phrase) &&
  phrase.items.every((term) => isClaim(term) || term.role === 'conjunction');

/**
 * Returns the claims about the whole dish: those that lead its name or stand in a phrase of their
 * own. A claim about a variant ("vegan on request", "vegan or beef") does not count.
 */
const findDishClaims = (name, description) => {
  const listBareTerms = ({ phrases }) => phrases.filter(isBareClaim).flatMap(({ items }) => items);
  const leadingTerms = takeWhile(name.phrases[0].items, ({ role }) => role !== 'conjunction');
  const nameOffersVariants = name.phrases.some(hasOption) || name.phrases.some(isAlternative);
  return [
    ...(nameOffersVariants ? [] : [...leadingTerms, ...listBareTerms(name)]),
    ...(description.phrases.some(hasOption) ? [] : listBareTerms(description)),
  ].filter(isClaim);
};

// The usual contents of English terms are in the phrases already.
const getEntryTags = (tokens) =>
  tokens.flatMap(({ entry }) => (entry && !entry.role ? entry.usually : []));

/**
 * Infers allergens and diet conflicts from the analysed `name` and `description` of a dish.
 * `contextTags` are likely because of its section or cuisine. `atypicalTags` count only when named.
 */
export const inferContents = (name, description, { contextTags, atypicalTags }) => {
  const claims = findDishClaims(name, description);
  const claimedTags = getExcludedTags(claims);
  // Cheese in a vegan dish is a substitute. Under any other claim a named ingredient stands.
  const substitutedTags = getExcludedTags(claims.filter(({ role }) => role === 'vegan'));

  const { contained, usual } = collectTags([...name.phrases, ...description.phrases]);
  const likelyTags = new Set([
    ...contained,
    ...difference(usual, atypicalTags),
    ...getEntryTags([...name.tokens, ...description.tokens]),
    ...contextTags,
  ]);
  const printedTags = collectTags([
    ...name.literalPhrases,
    ...description.literalPhrases,
  ]).contained.filter((tag) => likelyTags.has(tag) && !substitutedTags.has(tag));
  const tags = [...printedTags, ...[...likelyTags].filter((tag) => !claimedTags.has(tag))];

  return {
    allergens: selectAllergens(tags),
    printedAllergens: selectAllergens(printedTags),
    dietConflicts: getDietConflicts(tags),
  };
};
