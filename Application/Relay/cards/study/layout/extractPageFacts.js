import { meanBy } from 'es-toolkit';
import { isDictionaryWord } from '../../common/english/lexicon.js';
import { tagText } from '../../common/english/tagTokens.js';
import { foldPreservingIndexes, foldText } from '../../common/foldText.js';
import { createBlockSource, listAncestors } from '../../common/outline/blocks.js';
import { buildOutline } from '../../common/outline/buildOutline.js';
import { splitSentences } from '../../common/phrases.js';
import { createSource } from '../../common/source.js';
import { FACT_SCORES } from '../facts.js';
import { extractSentenceFacts } from '../sentences/extractSentenceFacts.js';
import { parseUntaggedSentence } from '../sentences/parseUntaggedSentence.js';
import { createTermScorer } from '../sentences/createTermScorer.js';
import {
  DISCOURSE_LABEL_PATTERN,
  EXAMPLE_LABEL_PATTERN,
  SKIPPED_BLOCK_PATTERN,
} from '../vocabulary/noise.js';
import { parseGroupFact } from './parseGroupFact.js';
import { parseLabelledFact } from './parseLabelledFact.js';
import { parseTableFacts } from './parseTableFacts.js';
import { removeNoiseLines } from './removeNoiseLines.js';
import { cleanHeading, findBlockTopic } from './topics.js';

const MAX_SENTENCE_LENGTH = 400;
const RELIABLE_CONFIDENCE = 0.96;
const MAX_MISSPELLED_SHARE = 0.25;
// A run-in heading such as "Ionic Bonds." is not a sentence of its own.
const RUN_IN_HEADING_PATTERN = /^\p{Lu}\S*(?: \S+){0,3}\.$/u;

/** True when OCR was unsure of `block` and too many of its words are not English. */
const isGarbled = ({ text, lines }) => {
  if (meanBy(lines, ({ confidence }) => confidence) >= RELIABLE_CONFIDENCE) return false;
  const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return (
    words.filter((word) => !isDictionaryWord(word)).length > MAX_MISSPELLED_SHARE * words.length
  );
};

const isSkipped = (block, language) =>
  [block, ...listAncestors(block)].some(({ text }) =>
    SKIPPED_BLOCK_PATTERN.test(foldText(text.slice(0, 100))),
  ) ||
  (language === 'en' && isGarbled(block));

const removeDiscourseLabel = (text) =>
  text.slice(foldPreservingIndexes(text).match(DISCOURSE_LABEL_PATTERN)?.[0].length);

const splitStatements = (block) => {
  const statements = [];
  for (const sentence of splitSentences(block.text)) {
    const isAfterHeading =
      statements.length === 1 &&
      RUN_IN_HEADING_PATTERN.test(statements[0].text) &&
      !/ \p{Ll}{4}| is /u.test(statements[0].text);
    if (isAfterHeading) statements[0].text += ` ${sentence.text}`;
    else statements.push(sentence);
  }
  return statements
    .filter(
      ({ text }) =>
        text.length <= MAX_SENTENCE_LENGTH && !EXAMPLE_LABEL_PATTERN.test(foldText(text)),
    )
    .map((sentence) => ({
      text: removeDiscourseLabel(sentence.text),
      source: createBlockSource(block, sentence),
    }));
};

const attachSource = (fact, source) => (fact ? [{ ...fact, source }] : []);

const extractProseFacts = (statements, context) =>
  context.language === 'en'
    ? extractSentenceFacts(
        statements.map(({ text, source }) => ({ tokens: tagText(text), source })),
        context,
      )
    : statements.flatMap(({ text, source }) =>
        attachSource(parseUntaggedSentence(text, context), source),
      );

const extractOwnFacts = (block, context) => {
  if (block.cells) {
    return parseTableFacts(block, context).flatMap((fact) =>
      attachSource(fact, createBlockSource(block)),
    );
  }
  if (block.isHeading) return [];
  const statements = splitStatements(block).map((statement) => ({
    ...statement,
    fact: parseLabelledFact(statement.text, context),
  }));
  return [
    ...statements.flatMap(({ fact, source }) => attachSource(fact, source)),
    ...extractProseFacts(
      statements.filter(({ fact, text }) => !fact && !/[:：]$/.test(text)),
      context,
    ),
  ];
};

const extractGroupFacts = (block, context) => {
  const children = block.children.filter(
    (child) =>
      !child.cells &&
      !/[?？]$/.test(child.text) &&
      /\p{L}/u.test(child.text) &&
      !isSkipped(child, context.language),
  );
  const fact = parseGroupFact(
    block,
    children.map((child) => ({ ...child, text: removeDiscourseLabel(child.text) })),
    context,
  );
  return fact
    ? [{ ...fact, source: createSource([block, ...children].flatMap(({ lines }) => lines)) }]
    : [];
};

/** Extracts `{title, facts}` from slides, notes or prose. */
export const extractPageFacts = (pages, language) => {
  const blocks = removeNoiseLines(pages)
    .flatMap(buildOutline)
    .filter((block) => !isSkipped(block, language));
  const scoreTerm = createTermScorer(
    blocks.map(({ text }) => text),
    language,
  );
  const groupedBlocks = new Set();
  const facts = blocks.flatMap((block) => {
    const context = { topic: findBlockTopic(block), language, scoreTerm };
    const ownFacts = extractOwnFacts(block, context);
    const strongFacts = ownFacts.filter(({ score }) => score >= FACT_SCORES.relation);
    const groupFacts =
      strongFacts.length > 0 && !/[:：]$/.test(block.text) ? [] : extractGroupFacts(block, context);
    if (groupFacts.length > 0) groupedBlocks.add(block);
    // A line that is already on a group's card needs no fill-in-the-blank card of its own.
    const isCovered = groupedBlocks.has(block) || groupedBlocks.has(block.parent);
    return [...(isCovered ? strongFacts : ownFacts), ...groupFacts];
  });
  const headings = blocks.filter(({ isHeading }) => isHeading);
  return { title: headings.map(({ text }) => cleanHeading(text)).find(Boolean) ?? null, facts };
};
