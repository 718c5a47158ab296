import {
  friendlyFormatIBAN,
  getCountrySpecifications,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';
import { hasCue } from '../text/cues.js';
import { findMentions, getTextBefore } from '../text/mentions.js';
import { OWN_ACCOUNT_CUE } from '../vocabulary/references.js';
import { createFact } from './createFact.js';

const IBAN_START_PATTERN = /(?<=^|[^A-Z\d]|IBAN)[A-Z]{2} ?\d\d(?=(?: ?[A-Z\d]){11})/g;
const COUNTRY_SPECIFICATIONS = getCountrySpecifications();

// The mod-97 checksum is what detects a misread character; national check digits are the bank's.
const hasValidChecksum = (iban) =>
  validateIBAN(iban).errorCodes.every(
    (code) => code === ValidationErrorsIBAN.WrongAccountBankBranchChecksum,
  );

const findIbanMatches = (text) =>
  [...text.matchAll(IBAN_START_PATTERN)].flatMap(({ 0: start, index }) => {
    const [characters] = text
      .slice(index)
      .replaceAll(' ', '')
      .match(/^[A-Z\d]+/);
    const length = COUNTRY_SPECIFICATIONS[characters.slice(0, 2)]?.chars;
    if (!length || characters.length < length) return [];
    const iban = characters.slice(0, length);
    return [
      { index, text: start, iban: friendlyFormatIBAN(iban), isValid: hasValidChecksum(iban) },
    ];
  });

/** Returns the mentions that have the length of an IBAN, with `iban` and `isValid`. */
export const findIbans = (sentences) => findMentions(sentences, findIbanMatches);

export const containsIban = (text) => findIbanMatches(text).length > 0;

export const createIbanFact = (mention) => {
  const isOwnAccount = hasCue(getTextBefore(mention), OWN_ACCOUNT_CUE);
  return createFact(isOwnAccount ? 'Your IBAN' : 'IBAN', mention, mention.iban);
};
