import { maxBy, upperFirst } from 'es-toolkit';
import { countMatches } from '../common/countMatches.js';
import { foldText } from '../common/foldText.js';
import { findFirstRule } from './text/cues.js';
import {
  DOCUMENT_KINDS,
  SALUTATION_PATTERN,
  SELF_REFERENCE_CUE,
  SUBJECT_PREFIX_PATTERN,
} from './vocabulary/documentKinds.js';

const MAX_HEADING_INDEX = 60;
const MAX_HEADING_LINE_LENGTH = 120;
const MAX_HEADING_WORD_COUNT = 9;
const MAX_SUFFIX_LENGTH = 40;
const MIN_SELF_REFERENCE_COUNT = 3;
const CONTRACT_KINDS = DOCUMENT_KINDS.filter(({ isContract }) => isContract);

// The number or date after a heading, with the words that introduce it.
const HEADING_SUFFIX_PATTERN = /(?: (?:du|vom|del|for|für|N[or]\.?|[nN]\.?[°º]?|[#–-]))* ?\S*\d.*$/;
// A field label such as "Invoice date" or "Contract no." is not a heading.
const FIELD_LABEL_PATTERN =
  /[:#]|\b(?:date|datum|fecha|data|number|acct|period|summary|total|to|no\.?|nr\.?|n\.?[o°])$|^(?:date|fecha|data|total|periodo|n\W?[o°])(?![a-z])/;
const RUNNING_TEXT_PATTERN = /^\P{Lu}|[.,]$|(?: \p{Ll}+){5}/u;
// "Datos de la factura" identifies the kind of document but is no title.
const SECTION_HEADING_PATTERN =
  /^(?:datos|resumen|détail|details|gesamt\S+|angaben|summary) | (?:details|information)$/i;
const TRAILING_CONJUNCTION_PATTERN = / (?:and|of|for|und|et|de)$/i;
const NUMBERED_NAME_PATTERN = /^(?:amendment|addendum) no\.? ?\d|chapter \d/i;
const SELF_NAME_PATTERN = /(?<=[Tt]his )(?:[A-Z][a-z]{1,20} ){1,4}(?:Agreement|Contract)/;

const getDisplayHeading = (heading) =>
  SECTION_HEADING_PATTERN.test(heading)
    ? undefined
    : heading.replace(TRAILING_CONJUNCTION_PATTERN, '');

const parseHeading = (line, index) => {
  const text = upperFirst(line.text.replace(SUBJECT_PREFIX_PATTERN, ''));
  const heading = NUMBERED_NAME_PATTERN.test(text)
    ? text
    : text.replace(HEADING_SUFFIX_PATTERN, '');
  const wordCount = heading.split(' ').length;
  const kind = findFirstRule(foldText(heading), DOCUMENT_KINDS);
  // Letters and bills quote a contract number; that does not make them contracts.
  const isContractNumber = kind?.isContract && heading !== text;
  const isHeading =
    kind &&
    !isContractNumber &&
    wordCount <= MAX_HEADING_WORD_COUNT &&
    text.length - heading.length <= MAX_SUFFIX_LENGTH &&
    !RUNNING_TEXT_PATTERN.test(line.text) &&
    !FIELD_LABEL_PATTERN.test(foldText(heading));
  // Among headings of similar size, the first is the document's own.
  const prominence = line.box.height * (2 - index / MAX_HEADING_INDEX);
  return isHeading ? [{ kind, heading: getDisplayHeading(heading), prominence }] : [];
};

const findHeading = (lines, kinds) =>
  maxBy(
    lines
      .slice(0, MAX_HEADING_INDEX)
      .filter(({ text }) => text.length <= MAX_HEADING_LINE_LENGTH)
      .flatMap(parseHeading)
      .filter(({ kind }) => kinds.includes(kind)),
    ({ prominence }) => prominence,
  );

const findMostMentionedKind = (foldedText, kinds) => {
  const counts = kinds.map((kind) => ({ kind, count: countMatches(foldedText, kind.cue) }));
  const { kind, count } = maxBy(counts, (entry) => entry.count);
  return count > 0 ? kind : undefined;
};

/** A contract refers to itself throughout; a letter only mentions one. */
const listPossibleKinds = (foldedText) => {
  if (countMatches(foldedText, SELF_REFERENCE_CUE) >= MIN_SELF_REFERENCE_COUNT)
    return CONTRACT_KINDS;
  return SALUTATION_PATTERN.test(foldedText)
    ? DOCUMENT_KINDS.filter(({ isContract }) => !isContract)
    : DOCUMENT_KINDS;
};

/** Returns the document's `kind` (from DOCUMENT_KINDS) and printed `heading`; both are optional. */
export const identifyDocument = (lines, text) => {
  const foldedText = foldText(text);
  const kinds = listPossibleKinds(foldedText);
  const { kind, heading } = findHeading(lines, kinds) ?? {
    kind: findMostMentionedKind(foldedText, kinds),
    heading: text.match(SELF_NAME_PATTERN)?.[0],
  };
  return { kind, heading, isContract: Boolean(kind?.isContract) };
};
