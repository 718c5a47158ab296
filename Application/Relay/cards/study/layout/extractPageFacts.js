import { meanBy, sortBy } from 'es-toolkit';
import { tagText } from '../../common/english/tagTokens.js';
import { foldText } from '../../common/foldText.js';
import { createBlockSource, listAncestors } from '../../common/outline/blocks.js';
import { buildOutline } from '../../common/outline/buildOutline.js';
import { countWords } from '../../common/phrases.js';
import { createSource } from '../../common/source.js';
import { FACT_SCORES } from '../facts.js';
import { createTermIndex } from '../sentences/createTermIndex.js';
import { extractSentenceFacts } from '../sentences/extractSentenceFacts.js';
import { parseUntaggedSentence } from '../sentences/parseUntaggedSentence.js';
import { SKIPPED_BLOCK_PATTERN } from '../vocabulary/noise.js';
import { findCoverTitle } from './findCoverTitle.js';
import { isGarbled, markUncertainLines } from './legibility.js';
import { parseGroupFact } from './parseGroupFact.js';
import { parseLabelledFact } from './parseLabelledFact.js';
import { parseTableFacts } from './parseTableFacts.js';
import { removeNoiseLines } from './removeNoiseLines.js';
import { splitStatements } from './splitStatements.js';
import { cleanHeading, findBlockTopic, findDocumentTitle } from './topics.js';

const SKIPPED_LABEL_LENGTH = 100;
const MIN_GLOSSARY_ENTRY_WORD_COUNT = 6;
const SAMPLED_SIBLING_COUNT = 12;

const isSkipped = (block) =>
  [block, ...listAncestors(block)].some(({ text }) =>
    SKIPPED_BLOCK_PATTERN.test(foldText(text.slice(0, SKIPPED_LABEL_LENGTH))),
  );

const attachSource = (fact, source) => (fact ? [{ ...fact, source }] : []);

const isExplicitFact = ({ score }) => score > FACT_SCORES.cloze;

const extractProseFacts = (statements, context) =>
  context.language === 'en'
    ? extractSentenceFacts(
        statements.map(({ text, source }) => ({ tokens: tagText(text), source })),
        context,
      )
    : statements.flatMap(({ text, source }) =>
        attachSource(parseUntaggedSentence(text, context), source),
      );

const extractOwnFacts = (block, statements, context) => {
  if (block.isHeading || statements.length === 0) return [];
  if (block.cells) {
    return parseTableFacts(block, context).flatMap((fact) =>
      attachSource(fact, createBlockSource(block)),
    );
  }
  const labelledFacts = statements.map(({ text }) => parseLabelledFact(text, context));
  // A misread word looks rare, so it would be the one that a card asks for.
  const prose = statements.filter(
    ({ text }, index) =>
      !labelledFacts[index] && !/[:：]$/.test(text) && !isGarbled(text, block.lines, 0),
  );
  const facts = [
    ...labelledFacts.flatMap((fact, index) => attachSource(fact, statements[index].source)),
    ...extractProseFacts(prose, context),
  ];
  const positions = new Map(statements.map(({ source }, index) => [source, index]));
  return sortBy(facts, [({ source }) => positions.get(source)]);
};

// Decided for a whole list at once, so that its cards are worded alike.
const isGlossaryEntry = (block) => {
  const siblings = block.parent?.children.slice(0, SAMPLED_SIBLING_COUNT) ?? [block];
  return meanBy(siblings, ({ text }) => countWords(text)) >= MIN_GLOSSARY_ENTRY_WORD_COUNT;
};

const analyzeBlock = (block, documentContext) => {
  const context = {
    ...documentContext,
    topic: findBlockTopic(block),
    isGlossary: isGlossaryEntry(block),
  };
  const statements = splitStatements(block);
  const facts = extractOwnFacts(block, statements, context);
  return { block, context, statements, facts, hasExplicitFact: facts.some(isExplicitFact) };
};

/** Extracts `{title, facts}` from slides, notes or prose. */
export const extractPageFacts = (pages, language) => {
  const cleanPages = removeNoiseLines(language === 'en' ? pages.map(markUncertainLines) : pages);
  const coverTitle = pages.length > 1 ? findCoverTitle(cleanPages[0]) : null;
  const blocks = cleanPages
    .slice(coverTitle ? 1 : 0)
    .flatMap(buildOutline)
    .filter((block) => !isSkipped(block));
  const terms = createTermIndex(
    blocks.map(({ text }) => text),
    language,
  );
  const analyses = new Map(
    blocks.map((block) => [block, analyzeBlock(block, { language, terms })]),
  );

  const groupedBlocks = new Set();
  const facts = [...analyses.values()].flatMap((analysis) => {
    const children = analysis.block.children.flatMap((child) => analyses.get(child) ?? []);
    const { fact, members = [] } = parseGroupFact(analysis, children) ?? {};
    for (const member of members) groupedBlocks.add(member);
    // A line that is already on a group's card needs no fill-in-the-blank card of its own.
    const ownFacts = groupedBlocks.has(analysis.block)
      ? analysis.facts.filter(isExplicitFact)
      : analysis.facts;
    return fact
      ? [...ownFacts, { ...fact, source: createSource(members.flatMap(({ lines }) => lines)) }]
      : ownFacts;
  });
  return { title: cleanHeading(coverTitle ?? '') ?? findDocumentTitle(blocks), facts };
};
