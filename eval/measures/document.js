import { computePercent, foldForComparison } from './common.js';

const FACT_LIMITS = { maxCount: 12, maxLength: 120 };
const ATTENTION_LIMITS = { maxCount: 8, maxLength: 300 };

// The limits stop a card from scoring by quoting the whole page.
const selectScoredTexts = (texts, { maxCount, maxLength }) =>
  texts
    .slice(0, maxCount)
    .filter((text) => text.length <= maxLength)
    .map(foldForComparison);

const containsText = (foldedTexts, text) =>
  foldedTexts.some((foldedText) => foldedText.includes(foldForComparison(text)));

export const countCase = (expected, result) => {
  const { keyDates = [], keyFacts = [], attentionItems = [] } = result ?? {};
  const returnedDates = [...new Set(keyDates.map(({ date }) => date))];
  const labelledDates = expected.dates.map(({ date }) => date);
  const importantDates = expected.dates.filter(({ important }) => important);
  const factValues = selectScoredTexts(
    keyFacts.map(({ value }) => value),
    FACT_LIMITS,
  );
  const attentionTexts = selectScoredTexts(
    attentionItems.map(({ text }) => text),
    ATTENTION_LIMITS,
  );
  return {
    importantDateCount: importantDates.length,
    matchedDateCount: importantDates.filter(({ date }) => returnedDates.includes(date)).length,
    returnedDateCount: returnedDates.length,
    unlabelledDateCount: returnedDates.filter((date) => !labelledDates.includes(date)).length,
    factCount: expected.facts.length,
    matchedFactCount: expected.facts.filter(({ value }) => containsText(factValues, value)).length,
    attentionCount: expected.attention.length,
    matchedAttentionCount: expected.attention.filter(({ keywords }) =>
      keywords.some((keyword) => containsText(attentionTexts, keyword)),
    ).length,
  };
};

export const computeMeasures = (counts) => ({
  dateRecall: computePercent(counts.matchedDateCount, counts.importantDateCount),
  dateErrorRate: computePercent(counts.unlabelledDateCount, counts.returnedDateCount),
  factRecall: computePercent(counts.matchedFactCount, counts.factCount),
  attentionRecall: computePercent(counts.matchedAttentionCount, counts.attentionCount),
});
