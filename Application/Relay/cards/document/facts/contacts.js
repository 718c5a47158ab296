import { maxBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { hasCue } from '../text/cues.js';
import { getInlineLabel } from '../text/labels.js';
import { findPatternMentions } from '../text/mentions.js';
import { PHONE_CUE } from '../vocabulary/references.js';
import { createFact } from './createFact.js';

const MAX_EMAIL_COUNT = 10;
const MIN_PHONE_DIGIT_COUNT = 8;
const PHONE_PATTERN = /\+?\(?\d[\d ()./-]{6,18}\d/g;
const EMAIL_PATTERN = /(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}(?:\.[a-z]{2,20}){1,3}/gi;

const isPhoneNumber = (mention) =>
  mention.text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT &&
  findDates(mention.text).length === 0 &&
  (mention.text.startsWith('+') || hasCue(getInlineLabel(mention).split(/\d/).at(-1), PHONE_CUE));

const countDomainOccurrences = (email, text) => text.split(email.split('@')[1]).length - 1;

export const findContactFacts = ({ sentences, text }) => {
  const phone = findPatternMentions(sentences, PHONE_PATTERN).find(isPhoneNumber);
  // The recipient's address can be printed too, but the sender's domain is the most frequent.
  const emails = findPatternMentions(sentences, EMAIL_PATTERN).slice(0, MAX_EMAIL_COUNT);
  const email = maxBy(emails, (mention) => countDomainOccurrences(mention.text, text));
  return [phone && createFact('Phone', phone), email && createFact('Email', email)].filter(Boolean);
};
