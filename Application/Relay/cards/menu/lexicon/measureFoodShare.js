import { NOUN_ROLES } from './roles.js';
import { computeKnownShare, getRole, tokenizeText } from './tokenizeText.js';

const FOOD_ROLES = [...NOUN_ROLES, 'method', 'complement'];

/** Adjectives alone are not food: "Little Green House" scores 0. */
export const computeFoodShare = (tokens) =>
  tokens.some((token) => token.entry?.isSpeciality || FOOD_ROLES.includes(getRole(token)))
    ? computeKnownShare(tokens)
    : 0;

/** Returns the share (0 to 1) of the letters of `text` that are food vocabulary. */
export const measureFoodShare = (text, language) => computeFoodShare(tokenizeText(text, language));
