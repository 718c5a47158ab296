import { maxBy } from 'es-toolkit';
import { createSource } from '../../common/source.js';
import { getComparisonKey } from './createFact.js';
import { findNameCandidates, hasLegalForm, isOrganization } from './nameCandidates.js';
import { describePage, hasAddress, isRecipient, scoreAsSender } from './senderSignals.js';

const MAX_LINE_COUNT = 300;
const MAX_LINE_LENGTH = 400;
const MIN_SCORE = 2;
const CERTAIN_SCORE = 4.5;
const CERTAIN_MARGIN = 1;

const getFirstWordKey = ({ name }) => getComparisonKey(name.replace(/^The /i, '').split(' ')[0]);

const isSameEntity = (first, second) =>
  getComparisonKey(first.name).includes(getFirstWordKey(second)) ||
  getComparisonKey(second.name).includes(getFirstWordKey(first));

// A letterhead can append a product name in capitals; the bare name is then printed elsewhere too.
const isBareName = ({ name }, sender) => {
  const suffix = sender.name.slice(name.length);
  return (
    sender.name.startsWith(`${name} `) &&
    /\p{Ll}.* /u.test(name) &&
    /^[ \p{Lu}]+$/u.test(suffix) &&
    !isOrganization(suffix)
  );
};

/** Returns the registered or bare form of the name of `sender`, where the page has one. */
const findBestName = (sender, candidates) => {
  if (hasLegalForm(sender.name)) return sender;
  const variants = candidates.filter((candidate) => isSameEntity(candidate, sender));
  return (
    variants.find(({ name, score }) => score >= MIN_SCORE && hasLegalForm(name)) ??
    variants.find((variant) => isBareName(variant, sender)) ??
    sender
  );
};

const createNameFact = (label, { name, lines }, lowConfidence = false) => ({
  label,
  value: name,
  lowConfidence,
  source: createSource(lines, name),
});

/** Returns the "From" fact, then one for a company that a brand's document also names. */
const findSenderFacts = (candidates) => {
  const senders = candidates.filter(({ score }) => score >= MIN_SCORE);
  const sender = maxBy(senders, ({ score }) => score);
  if (!sender) return [];

  const rivals = senders.filter((candidate) => !isSameEntity(candidate, sender));
  const lowConfidence =
    sender.score < CERTAIN_SCORE ||
    rivals.some(({ score }) => sender.score - score < CERTAIN_MARGIN);
  const bestName = findBestName(sender, candidates);
  const company = !hasLegalForm(bestName.name) && rivals.find(({ name }) => hasLegalForm(name));
  return [
    createNameFact('From', bestName, lowConfidence),
    company && createNameFact('Also named', company),
  ];
};

/** Returns the optional `senderFact` and the `otherNameFacts` of the first page. */
export const findCorrespondents = (lines) => {
  const pageLines = lines
    .slice(0, MAX_LINE_COUNT)
    .filter(
      (line) => line.pageNumber === lines[0].pageNumber && line.text.length <= MAX_LINE_LENGTH,
    );
  const page = describePage(pageLines);
  const candidates = findNameCandidates(pageLines).map((candidate) => ({
    ...candidate,
    score: scoreAsSender(candidate, page),
  }));
  const [senderFact, companyFact] = findSenderFacts(candidates);
  const recipient = candidates.find(
    (candidate) => isRecipient(candidate, page) && hasAddress(candidate, page),
  );
  return {
    senderFact,
    otherNameFacts: [recipient && createNameFact('To', recipient), companyFact].filter(Boolean),
  };
};
