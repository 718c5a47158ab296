import { parseTerms } from './parseEnglish.js';
import { tokenizeText } from './tokenizeText.js';

export const isHouseTerm = ({ role }) => role === 'house';

/** Tells whether `text` marks a dish or a section as the house's own or as recommended. */
export const hasHouseMarker = (text, language) =>
  tokenizeText(text, language).some(
    ({ entry }) => entry && parseTerms(entry.english).some(isHouseTerm),
  );
