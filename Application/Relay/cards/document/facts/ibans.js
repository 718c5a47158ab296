import {
  friendlyFormatIBAN,
  getCountrySpecifications,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';
import { findPatternMentions } from '../text/mentions.js';

const IBAN_START_PATTERN = /(?<=^|[^A-Z\d]|IBAN)[A-Z]{2} ?\d\d(?=(?: ?[A-Z\d]){11})/g;
const COUNTRY_SPECIFICATIONS = getCountrySpecifications();

// The mod-97 checksum is what detects a misread character; national check digits are the bank's.
const hasValidChecksum = (iban) =>
  validateIBAN(iban).errorCodes.every(
    (code) => code === ValidationErrorsIBAN.WrongAccountBankBranchChecksum,
  );

/** Returns the mentions that have the length of an IBAN, with `iban` and `isValid`. */
export const findIbans = (sentences) =>
  findPatternMentions(sentences, IBAN_START_PATTERN).flatMap((mention) => {
    const [characters] = mention.sentence.text
      .slice(mention.index)
      .replaceAll(' ', '')
      .match(/^[A-Z\d]+/);
    const length = COUNTRY_SPECIFICATIONS[characters.slice(0, 2)]?.chars;
    if (!length || characters.length < length) return [];
    const iban = characters.slice(0, length);
    return [{ ...mention, iban: friendlyFormatIBAN(iban), isValid: hasValidChecksum(iban) }];
  });

export const containsIban = (text) => text.search(IBAN_START_PATTERN) !== -1;
