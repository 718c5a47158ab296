import { LEGAL_FORM } from '../vocabulary/parties.js';

const WORD = String.raw`(?:\p{Ll}-?|\d{1,3}-?)?\p{Lu}(?:[\p{L}\d&'’-]|\.(?=\p{L})){0,40}(?:(?<=\b(?:\p{Lu}|Co|CO|St|Mr|Mrs|Ms|Dr))\.)?`;
// "And" joins two words of one name only directly before the legal form.
const CONNECTOR = String.raw`(?:&|and(?= ${WORD},? (?:${LEGAL_FORM}))|of|of the|for the|de|del|della|di|do|da|du|van|von|der)`;

/** A run of capitalized words, with the legal form that may end it. */
export const PROPER_NAME = String.raw`(?<![\p{L}\d])${WORD}(?: (?:${CONNECTOR} )?(?!${LEGAL_FORM})${WORD}){0,9}(?:,? ?(?:${LEGAL_FORM}))?`;
