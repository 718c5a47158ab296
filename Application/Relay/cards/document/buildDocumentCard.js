import { RelayError } from '@pocketcue/contract/errors.js';
import { extractAttentionItems } from './attention/extractAttentionItems.js';
import { findContractTerm } from './dates/contractTerm.js';
import { extractKeyDates } from './dates/extractKeyDates.js';
import { findLabelledAmounts, findPaidSentence } from './facts/amounts.js';
import { findPartyFacts } from './facts/contractFacts.js';
import { extractKeyFacts } from './facts/extractKeyFacts.js';
import { findIbans } from './facts/ibans.js';
import { findIssuerFact } from './facts/issuer.js';
import { findDurations } from './text/durations.js';
import { findMentions } from './text/mentions.js';
import { linkNeighbors } from './text/neighbors.js';
import { splitSentences } from './text/sentences.js';
import { createTitle, identifyDocument } from './title.js';

const findParties = ({ lines, sentences, isContract }) => {
  const parties = isContract ? findPartyFacts(sentences) : [];
  if (parties.length > 0) return parties;
  const issuer = findIssuerFact(lines);
  // A contract has no letterhead, so a weak candidate there is a section heading.
  return issuer && !(isContract && issuer.lowConfidence) ? [issuer] : [];
};

/** Computes what more than one of the title, facts, dates and attention items depend on. */
const analyzeDocument = ({ pages, region, capturedOn }) => {
  const lines = pages.flatMap(linkNeighbors);
  const text = lines.map((line) => line.text).join('\n');
  const sentences = splitSentences(lines);
  const { kind, heading } = identifyDocument(lines, text);
  const isContract = Boolean(kind?.isContract);
  const durations = findMentions(sentences, findDurations);
  const amounts = findLabelledAmounts(sentences);
  const ibans = findIbans(sentences);
  return {
    text,
    sentences,
    kind,
    heading,
    isContract,
    durations,
    amounts,
    region,
    capturedOn,
    language: pages[0].language,
    parties: findParties({ lines, sentences, isContract }),
    iban: ibans.find(({ isValid }) => isValid) ?? ibans[0],
    term: isContract ? findContractTerm({ sentences, durations }) : undefined,
    paidSentence: isContract ? undefined : findPaidSentence({ sentences, lines, amounts }),
  };
};

export const buildDocumentCard = (input) => {
  const document = analyzeDocument(input);
  const keyFacts = extractKeyFacts(document);
  const keyDates = extractKeyDates(document);
  const attentionItems = extractAttentionItems(document, keyDates);
  if (
    keyFacts.every(({ lowConfidence }) => lowConfidence) &&
    keyDates.length + attentionItems.length === 0
  ) {
    throw new RelayError(
      'no_items',
      'This doesn’t look like a bill, contract or letter: we found no amounts, dates or terms in it.',
    );
  }
  return { title: createTitle(document), keyFacts, attentionItems, keyDates };
};
