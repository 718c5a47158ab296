import { MAX_TITLE_LENGTH } from '@pocketcue/contract/limits.js';
import { capitalize, maxBy } from 'es-toolkit';
import { foldText } from '../common/foldText.js';
import { findFirstRule } from './text/cues.js';
import { DOCUMENT_KINDS } from './vocabulary/documentKinds.js';

const MAX_HEADING_INDEX = 60;
const MAX_HEADING_WORD_COUNT = 8;
const SUBJECT_PREFIX_PATTERN =
  /^(?:re|subject|betreff|betreft|objet|asunto|oggetto|assunto|onderwerp) ?: ?(.)/i;
const SALUTATION_PATTERN =
  /^(?:dear|sehr geehrte|madame|monsieur|estimad|gentile|egregio|exm[oa]|prezad|geachte)/im;
// A field label such as "Invoice date" or "Contract no." is not a heading.
const FIELD_LABEL_PATTERN =
  /[:#]|\b(?:date|datum|fecha|data|number|acct|summary|total|to|your|votre)$|\b(?:no|nr)\.?$|^(?:date|fecha|data|total|your|votre)\b/;

const findHeading = (lines) => {
  const candidates = lines.slice(0, MAX_HEADING_INDEX).flatMap((line, index) => {
    const text = line.text
      .replace(SUBJECT_PREFIX_PATTERN, (prefix, initial) => initial.toUpperCase())
      .replace(/ ?(?:\b(?:du|vom|del)|N[or]\.?|[nN][°º.]|#)? ?\S*\d.*$/, '');
    const foldedText = foldText(text);
    const kind = findFirstRule(foldedText, DOCUMENT_KINDS);
    // Letters and bills quote a contract number; that does not make them contracts.
    if (kind?.isContract && text !== line.text && !text.includes(' ')) return [];
    const isHeading =
      kind &&
      /^\p{Lu}.*[^.,]$/u.test(text) &&
      text.split(' ').length <= MAX_HEADING_WORD_COUNT &&
      !/(?: \p{Ll}+){4}/u.test(text) &&
      !FIELD_LABEL_PATTERN.test(foldedText);
    // Among headings of similar size, the first is the document's own.
    return isHeading
      ? [
          {
            kind,
            heading: text,
            prominence: line.box.height * (1 - index / (2 * MAX_HEADING_INDEX)),
          },
        ]
      : [];
  });
  return maxBy(candidates, ({ prominence }) => prominence);
};

const findMostMentionedKind = (text) => {
  const foldedText = foldText(text);
  const counts = DOCUMENT_KINDS.map((kind) => ({
    kind,
    count: foldedText.match(kind.cue)?.length,
  }));
  return maxBy(
    counts.filter(({ count }) => count),
    ({ count }) => count,
  )?.kind;
};

/** Returns the document's `kind` (from DOCUMENT_KINDS) and printed `heading`; both are optional. */
export const identifyDocument = (lines, text) =>
  findHeading(lines) ?? {
    kind: findMostMentionedKind(text),
    heading: text.match(/(?<=[Tt]his )(?:[A-Z][a-z]+ ){1,4}(?:Agreement|Contract)/)?.[0],
  };

export const createTitle = ({ heading, kind, parties, text }) => {
  const name = heading ?? kind?.name ?? (SALUTATION_PATTERN.test(text) ? 'Letter' : 'Document');
  const displayName = name === name.toUpperCase() ? capitalize(name) : name;
  const party = parties[0]?.value ?? '';
  const namesParty = foldText(name).includes(foldText(party.split(' ').slice(0, 2).join(' ')));
  return (namesParty ? displayName : `${displayName} · ${party}`).slice(0, MAX_TITLE_LENGTH);
};
