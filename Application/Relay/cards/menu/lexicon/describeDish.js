import { analyzeText } from './analyzeText.js';
import { inferContents, selectPresentTerms } from './inferContents.js';
import { getDataDirectory, LANGUAGE_RULES } from './languageRules.js';
import { computeFoodShare } from './measureFoodShare.js';
import { isNoun } from './parseEnglish.js';
import { recognizeHeading } from './recognizeHeading.js';
import { DISH_ROLES, DRINK_ROLES, FORM_ROLES, INGREDIENT_ROLES } from './roles.js';
import { translateName } from './translateName.js';

const MAX_MAIN_INGREDIENT_COUNT = 3;
const SAVOURY_CATEGORIES = ['main', 'starter', 'soup'];
const CATEGORY_ROLES = [...DISH_ROLES, ...DRINK_ROLES, 'side'];

const listTerms = (phrases) => phrases.flatMap(selectPresentTerms);

const hasRole = (terms, roles) => terms.some(({ role }) => roles.includes(role));

/** Derives the category from the last noun of the name's first phrase: "beer-battered cod". */
const getNameCategory = ({ phrases }) => {
  const terms = listTerms(phrases);
  const headNoun = phrases
    .map(({ items }) => items.findLast((term) => isNoun(term) && term.role !== 'serving'))
    .find(Boolean);
  const hasProtein = hasRole(terms, ['protein']);
  // A pancake or a tart with ham is no dessert.
  if (headNoun?.role === 'dessert' && hasProtein) return 'main';
  if (CATEGORY_ROLES.includes(headNoun?.role)) return headNoun.role;
  if (hasProtein || headNoun?.usually.includes('meat')) return 'main';
  if (headNoun?.role === 'staple') return 'side';
  return terms.find(({ role }) => DISH_ROLES.includes(role))?.role ?? null;
};

// A section may run on past its last item, so an unmistakable name overrules it.
const selectCategory = (nameCategory, headingCategory) => {
  if (!nameCategory || !headingCategory) return nameCategory ?? headingCategory ?? null;
  if (headingCategory === 'alcohol' && nameCategory === 'softDrink') return 'alcohol';
  const isUnmistakable =
    [...DRINK_ROLES, 'soup'].includes(nameCategory) ||
    (DRINK_ROLES.includes(headingCategory) && nameCategory === 'main') ||
    (headingCategory === 'main' && nameCategory === 'side');
  return isUnmistakable ? nameCategory : headingCategory;
};

/** "Regina" under "Pizzas" is a pizza, and an unknown name under "Fish" is a fish. */
const getHeadingTags = (headingTerms, nameTerms) => {
  const nouns = headingTerms.filter((term) => isNoun(term) && term.role !== 'serving');
  if (new Set(nouns.map(({ english }) => english)).size !== 1) return [];
  const [{ role, contains, usually }] = nouns;
  const isImplied =
    role === 'main' ? !hasRole(nameTerms, FORM_ROLES) : !nameTerms.some((term) => isNoun(term));
  if (!isImplied) return [];
  return [...contains, ...usually];
};

const isSavoury = (category, nameTerms) =>
  category ? SAVOURY_CATEGORIES.includes(category) : hasRole(nameTerms, ['method', 'spicy']);

const listMainIngredients = (terms) => {
  const names = INGREDIENT_ROLES.flatMap((role) =>
    terms.filter((term) => term.role === role).map(({ english }) => english.toLowerCase()),
  );
  return [...new Set(names)].slice(0, MAX_MAIN_INGREDIENT_COUNT);
};

/** Describes a dish from its printed `name`, `description` and section `heading`. */
export const describeDish = ({ name, description, heading, language, targetLanguage }) => {
  const analyses = [name, description, heading].map((text) => analyzeText(text ?? '', language));
  const [nameAnalysis, descriptionAnalysis] = analyses;
  const [nameTerms, descriptionTerms, headingTerms] = analyses.map(({ phrases }) =>
    listTerms(phrases),
  );
  const dishTerms = [...nameTerms, ...descriptionTerms];
  const category = selectCategory(
    getNameCategory(nameAnalysis),
    recognizeHeading(heading ?? '', language)?.category,
  );
  const { seasoningTags = [], atypicalTags = [] } = LANGUAGE_RULES[nameAnalysis.language] ?? {};
  const contextTags = [
    ...getHeadingTags(headingTerms, nameTerms),
    ...(isSavoury(category, nameTerms) ? seasoningTags : []),
  ];

  return {
    translatedName: translateName(name, nameAnalysis, targetLanguage),
    ...inferContents(nameAnalysis, descriptionAnalysis, { contextTags, atypicalTags }),
    category,
    isLocalSpeciality: nameAnalysis.tokens.some(
      ({ entry }) =>
        entry?.isSpeciality && getDataDirectory(entry.language) === getDataDirectory(language),
    ),
    isHouseSpecial: hasRole([...dishTerms, ...headingTerms], ['house']),
    isSpicy: dishTerms.some(({ role, usually }) => role === 'spicy' || usually.includes('chilli')),
    mainIngredients: listMainIngredients(dishTerms),
    // A method further on describes a garnish: "salmon with roast potatoes".
    cookingMethod:
      nameAnalysis.phrases[0].items.find(({ role }) => role === 'method')?.english ?? null,
    foodShare: computeFoodShare(nameAnalysis.tokens),
  };
};
