import { MAX_TITLE_LENGTH } from '@pocketcue/contract/limits.js';
import { capitalize, upperFirst } from 'es-toolkit';
import { foldText } from '../common/foldText.js';
import { truncateText } from '../common/phrases.js';
import { SALUTATION_PATTERN, SUBJECT_PREFIX_PATTERN } from './vocabulary/documentKinds.js';

const MAX_SUBJECT_LENGTH = 70;
const IDENTIFYING_WORD_COUNT = 2;

const findSubject = (lines) => {
  const line = lines.find(({ text }) => SUBJECT_PREFIX_PATTERN.test(text));
  const subject = line?.text.replace(SUBJECT_PREFIX_PATTERN, '');
  return subject && truncateText(upperFirst(subject), MAX_SUBJECT_LENGTH);
};

const getDocumentName = ({ heading, kind, lines, text }) =>
  heading ||
  findSubject(lines) ||
  kind?.name ||
  (SALUTATION_PATTERN.test(text) ? 'Letter' : 'Document');

/** Returns what the document is and, unless that already names it, whom it is from. */
export const createTitle = (document) => {
  const name = getDocumentName(document);
  const displayName = name === name.toUpperCase() ? capitalize(name) : name;
  const party = document.partyFacts[0]?.value ?? '';
  const partyPrefix = party.split(' ', IDENTIFYING_WORD_COUNT).join(' ');
  const namesParty = foldText(name).includes(foldText(partyPrefix));
  return truncateText(namesParty ? displayName : `${displayName} · ${party}`, MAX_TITLE_LENGTH);
};
