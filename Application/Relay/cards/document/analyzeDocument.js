import { findContractTerm } from './dates/contractTerm.js';
import { findLabelledAmounts, selectAmounts } from './facts/amounts.js';
import { findPartyFacts } from './facts/contractParties.js';
import { findCorrespondents } from './facts/correspondents.js';
import { findIbans } from './facts/ibans.js';
import { findPaidMention } from './facts/paymentStatus.js';
import { identifyDocument } from './identifyDocument.js';
import { findDurations } from './text/durations.js';
import { findMentions } from './text/mentions.js';
import { linkNeighbors } from './text/neighbors.js';
import { normalizeLines } from './text/normalizeLines.js';
import { splitSentences } from './text/sentences.js';

const analyzeText = (pages) => {
  const lines = pages.map(normalizeLines).flatMap(linkNeighbors);
  const text = lines.map((line) => line.text).join('\n');
  const sentences = splitSentences(lines);
  return {
    lines,
    text,
    sentences,
    language: pages[0].language,
    durations: findMentions(sentences, findDurations),
    ...identifyDocument(lines, text),
  };
};

const analyzeNames = ({ lines, sentences, isContract }) => {
  const partyFacts = isContract ? findPartyFacts(sentences) : [];
  if (partyFacts.length > 0) return { partyFacts, otherNameFacts: [] };

  const { senderFact, otherNameFacts } = findCorrespondents(lines);
  // A contract has no letterhead, so a weak candidate there is a section heading.
  const hasSender = senderFact && !(isContract && senderFact.lowConfidence);
  return { partyFacts: hasSender ? [senderFact] : [], otherNameFacts };
};

const analyzePayment = (document) => {
  const labelledAmounts = findLabelledAmounts(document);
  const amounts = selectAmounts(labelledAmounts, document);
  const ibans = findIbans(document.sentences);
  return {
    amounts,
    paidMention: findPaidMention({ ...document, amounts, labelledAmounts }),
    iban: ibans.find(({ isValid }) => isValid) ?? ibans[0],
  };
};

/** Computes what more than one of the title, facts, dates and attention items depend on. */
export const analyzeDocument = ({ pages, region, capturedOn }) => {
  const document = { ...analyzeText(pages), region, capturedOn };
  return {
    ...document,
    ...analyzeNames(document),
    ...analyzePayment(document),
    term: document.isContract ? findContractTerm(document) : undefined,
  };
};
