import { analyzeText } from './analyzeText.js';
import { collectTags, selectAllergens } from './inferContents.js';

/** Returns the allergens that a legend entry or a "contains" note names. */
export const findAllergenNames = (text, language) =>
  selectAllergens(collectTags(analyzeText(text, language).literalPhrases).contained);
